import { randomBytes, randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { ListingCreate, ListingPublic, ProfilePublic } from '@/services/apis/schema.generated';
import type { Coordinates } from '@/services/device';

type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

type UserOptions = { displayName?: string; areaName?: string; home?: Coordinates };

type ListingOptions = Partial<ListingCreate> & {
  /** A name from `GET /dev/photos`. */
  photoName?: string;
  /** The status to wait for. The default is `active`. */
  status?: ListingPublic['status'];
};

export const KADIKOY: Coordinates = { lat: 40.99, lng: 29.03 };

const KM_PER_DEGREE_OF_LATITUDE = 111.195;

export function moveNorth({ lat, lng }: Coordinates, distanceKm: number): Coordinates {
  return { lat: lat + distanceKm / KM_PER_DEGREE_OF_LATITUDE, lng };
}

/** Calls the API, as the owner of `token` when there is one. */
class ApiCaller {
  constructor(
    readonly apiUrl: string,
    readonly token?: string,
  ) {}

  /** Sends `body` as JSON or as a form, and resolves for any status. */
  send(method: HttpMethod, path: string, body?: object): Promise<Response> {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(`${this.apiUrl}${path}`, {
      method,
      headers: {
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
  }

  /** Resolves to the parsed response, and rejects for a status outside 2xx. */
  async request<Result = void>(method: HttpMethod, path: string, body?: object): Promise<Result> {
    const response = await this.send(method, path, body);
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} failed with status=${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : (undefined as Result);
  }
}

export class TestUser extends ApiCaller {
  constructor(
    apiUrl: string,
    override readonly token: string,
    readonly id: string,
    readonly displayName: string,
  ) {
    super(apiUrl, token);
  }

  /** Uploads a demo photo and returns its media path. */
  async uploadPhoto(photoName = 'book', purpose = 'listing'): Promise<string> {
    const photo = await this.send('GET', `/dev/photos/${photoName}.jpg`);
    const form = new FormData();
    form.set('file', await photo.blob(), `${photoName}.jpg`);
    form.set('purpose', purpose);
    const { url } = await this.request<{ url: string }>('POST', '/media', form);
    return url;
  }

  /** Creates a listing at this user's home and waits for its moderation. */
  async createListing(options: ListingOptions = {}): Promise<ListingPublic> {
    const { photoName, status = 'active', ...fields } = options;
    const { id } = await this.request<ListingPublic>('POST', '/listings', {
      clientId: randomUUID(),
      title: 'Paperback novel',
      description: 'Read once and kept on a shelf.',
      category: 'books',
      condition: 'good',
      mode: 'swap',
      photoUrls: fields.photoUrls ?? [await this.uploadPhoto(photoName)],
      ...fields,
    });
    await expect.poll(async () => (await this.getListing(id)).status).toBe(status);
    return this.getListing(id);
  }

  getListing(listingId: string): Promise<ListingPublic> {
    return this.request('GET', `/listings/${listingId}`);
  }
}

/** Creates the data of one test through the API. */
export class TestApi extends ApiCaller {
  /** `home` is where this test's users live unless they name another. */
  constructor(
    apiUrl: string,
    readonly home: Coordinates,
  ) {
    super(apiUrl);
  }

  /** Signs in to the account `dev:<accountName>`, which is new unless the seed has it. */
  async signIn(accountName = `user${randomBytes(6).toString('hex')}`): Promise<TestUser> {
    const { token } = await this.request<{ token: string }>('POST', '/auth/google', {
      idToken: `dev:${accountName}`,
    });
    const profile = await new ApiCaller(this.apiUrl, token).request<ProfilePublic>(
      'GET',
      '/profile',
    );
    return new TestUser(this.apiUrl, token, profile.id, profile.displayName ?? accountName);
  }

  /** Creates an account that has completed Profile setup. */
  async createUser(options: UserOptions & { accountName?: string } = {}): Promise<TestUser> {
    const { accountName, displayName = 'Ada K.', areaName = 'Kadıköy', home = this.home } = options;
    const user = await this.signIn(accountName);
    await user.request('PATCH', '/profile', {
      displayName,
      areaName,
      homeLat: home.lat,
      homeLng: home.lng,
    });
    return new TestUser(this.apiUrl, user.token, user.id, displayName);
  }
}
