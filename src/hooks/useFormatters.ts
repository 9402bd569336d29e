import { useTranslation } from 'react-i18next';
import { createFormatters, type Formatters } from '../i18n/createFormatters';
import { useServices } from './useServices';

export function useFormatters(): Formatters {
  return createFormatters(useTranslation().i18n, useServices().localization);
}
