import { usePreference } from './usePreference';
import { useServices } from './useServices';

type KeptTimeZone = {
  isKept: (timeZone: string, deviceTimeZone: string) => boolean;
  /** Records that the user chose `timeZone` while the device was in its current zone. */
  keepTimeZone: (timeZone: string) => void;
};

export function useKeptTimeZone(): KeptTimeZone {
  const { device } = useServices();
  const [keptPair, setKeptPair] = usePreference<string | null>('declinedTimeZones', null);
  return {
    isKept: (timeZone, deviceTimeZone) => keptPair === `${timeZone} ${deviceTimeZone}`,
    keepTimeZone: (timeZone) => setKeptPair(`${timeZone} ${device.getTimeZone()}`),
  };
}
