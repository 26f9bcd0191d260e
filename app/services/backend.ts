import axios from 'axios';
import {SERVER_ADDRESS} from './platform';

export const http = axios.create({baseURL: SERVER_ADDRESS, timeout: 10_000});

const segment = encodeURIComponent;

export const paths = {
  regions: '/regions',
  categories: '/categories',
  market: (dongCode: string) => `/market/${segment(dongCode)}`,
  district: (code: string) => `/districts/${segment(code)}`,
  tips: '/tips',
  tip: (id: string) => `/tips/${segment(id)}`,
  qaList: '/qa',
  qaEntry: (id: string) => `/qa/${segment(id)}`,
  rates: '/rates',
  installs: '/installs',
  crashes: '/crashes',
  nextAd: '/ads/next',
  adTaps: (id: string) => `/ads/${segment(id)}/taps`,
  adReports: (id: string) => `/ads/${segment(id)}/reports`,
};

/** The body of a GET, not yet checked against any schema. */
export async function getJson(
  path: string,
  params?: Record<string, string | number | undefined>,
): Promise<unknown> {
  return (await http.get(path, {params})).data;
}

/** Our backend's own 404, as opposed to a proxy's or a Wi-Fi portal's page. */
export function isGone(error: unknown): boolean {
  return (
    axios.isAxiosError(error) &&
    error.response?.status === 404 &&
    typeof error.response.data?.message === 'string'
  );
}

export function imageAddress(imageUrl: string): string {
  return imageUrl.startsWith('/') ? SERVER_ADDRESS + imageUrl : imageUrl;
}
