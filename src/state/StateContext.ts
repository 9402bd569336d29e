import type { i18n as I18n } from 'i18next';
import type { Services } from '../services/Services';
import type { AppStore } from './AppStore';

/** The first parameter of every action. */
export interface StateContext {
  store: AppStore;
  services: Services;
  i18n: I18n;
}
