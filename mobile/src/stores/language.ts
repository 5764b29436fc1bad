import type { Account, Language } from '../api/types';
import { getDeviceLanguage } from '../locales/languages';
import { updateDevice, useDeviceStore } from './deviceStore';
import { setUserLanguage, useSessionStore } from './sessionStore';

function getAccountLanguage(account: Account | null): Language | null {
  return account && (account.user.language ?? account.hostel.defaultLanguage);
}

/** The user's choice, else the hostel's default. Signed out: the switch's choice, else the phone's. */
export function getLanguage(): Language {
  return (
    getAccountLanguage(useSessionStore.getState().account) ??
    useDeviceStore.getState().language ??
    getDeviceLanguage()
  );
}

/** Null returns to the hostel's default or, signed out, to the phone's language. */
export function chooseLanguage(language: Language | null): void {
  const { account } = useSessionStore.getState();
  if (account) setUserLanguage(account, language);
  else updateDevice({ language });
}
