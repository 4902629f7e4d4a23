/**
 * `pattern` is a string such as 'GET /medicines/*', where * is one path segment,
 * or a RegExp that is tested against 'GET /medicines?q=dolo'.
 */
export function matchesRequest(pattern, { method, path, search }) {
  if (typeof pattern === 'string') {
    const expression = new RegExp(`^${pattern.replaceAll('*', '[^/]+')}$`);
    return expression.test(`${method} ${path}`);
  }
  return pattern.test(`${method} ${path}${search}`);
}
