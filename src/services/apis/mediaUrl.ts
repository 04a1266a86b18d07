import { apiClient } from './apiClient';

/** Makes a media path from the API absolute. A URI with a scheme, such as a local file, is unchanged. */
export function resolveMediaUrl(pathOrUri: string): string {
  return pathOrUri.startsWith('/') ? `${apiClient.defaults.baseURL}${pathOrUri}` : pathOrUri;
}
