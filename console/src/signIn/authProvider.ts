import type {ConsoleAccess} from '@sba/core';
import type {AuthProvider} from 'react-admin';
import {request} from '../request';

export const readAccess = async (): Promise<ConsoleAccess> =>
  (await request<{access: ConsoleAccess}>('GET', 'session')).access;

export const signIn = (password: string): Promise<void> =>
  request('POST', 'session', {password});

// react-admin checks again whenever the window regains focus. Asking the server
// then would close a half-written form as soon as the session had ended.
let signedIn = false;

export const authProvider: AuthProvider = {
  login: signIn,
  async logout() {
    if (signedIn) {
      await request('DELETE', 'session');
      signedIn = false;
    }
  },
  async checkAuth() {
    signedIn ||= (await readAccess()) === 'signedIn';
    if (!signedIn) {
      throw {message: false};
    }
  },
  async checkError(error) {
    if (error?.status === 401) {
      throw new Error();
    }
  },
  getIdentity: async () => ({id: 'editor', fullName: '편집자'}),
};
