import appConfig from '@trm/mobile/app.json';

const { name, slug, scheme, userInterfaceStyle, experiments } = appConfig.expo;

export default { name, slug, scheme, userInterfaceStyle, experiments };
