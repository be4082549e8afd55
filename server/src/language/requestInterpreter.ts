// PLACEHOLDER [language]
export type RequestInterpreter = object;

export function createRequestInterpreter(): RequestInterpreter {
  return {};
}
