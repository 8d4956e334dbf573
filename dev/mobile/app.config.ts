import appConfig from '@trm/mobile/app.json';

const { name, slug, scheme, userInterfaceStyle } = appConfig.expo;

export default { name, slug, scheme, userInterfaceStyle };
