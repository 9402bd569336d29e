import {
  getHelplines,
  resolveHelplineRegion,
} from '../../domain/help/helplines';
import { useAppData } from '../../hooks/useAppData';
import { useServices } from '../../hooks/useServices';

/** Returns the numbers of the region that the user chose, or else of the phone's region. */
export function useHelplines() {
  const { localization } = useServices();
  const chosenRegion = useAppData(data => data.settings.helplineRegion);
  const region = resolveHelplineRegion(
    chosenRegion ?? localization.getRegionCode(),
  );
  return { region, ...getHelplines(region) };
}
