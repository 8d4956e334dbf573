/** Lists the path of every value in a JSON `schema`. An array has its first item, and a map the key `note`. */
function listSchemaPaths(schema, path: (string | number)[]) {
  if (typeof schema !== 'object') return [];
  return [
    path,
    ...(schema.anyOf ?? schema.oneOf ?? []).flatMap((variant) => listSchemaPaths(variant, path)),
    ...Object.entries(schema.properties ?? {}).flatMap(([name, property]) =>
      listSchemaPaths(property, [...path, name]),
    ),
    ...listSchemaPaths(schema.items, [...path, 0]),
    ...listSchemaPaths(schema.additionalProperties, [...path, 'note']),
  ];
}

/** Lists every input of an OpenAPI `operation`, by its path in an `ExampleRequest`. */
export function listInputPaths({ parameters = [], requestBody }) {
  return [
    ...parameters.map(({ in: location, name }) => [location === 'path' ? 'params' : 'query', name]),
    ...listSchemaPaths(requestBody?.content['application/json']?.schema, ['body']),
  ];
}

/** Returns a copy of `container` with `value` at `path`. */
export function replaceAtPath(container, [key, ...remainingPath], value) {
  if (key === undefined) return value;
  const child = replaceAtPath(container?.[key], remainingPath, value);
  return typeof key === 'number' ? [child] : { ...container, [key]: child };
}
