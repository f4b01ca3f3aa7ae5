import { createLocale, languageAmong } from '@event-sales/core/language';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectProfile } from '../api/profileApi';
import { catalogues } from '../services/catalogues';
import { declareLanguage, useDeviceLocale } from '../services/deviceLocale';
import { useOffline } from '../sync';
import { locale, useLanguage } from '../utils/language';

/** Keeps the app in the profile's language, or else the device's. False until that has loaded. */
export const useChosenLanguage = () => {
  const { languages, region } = useDeviceLocale();
  const chosen = useSelector((state) => selectProfile(state)?.language);
  const language = languageAmong([chosen, ...languages]);
  const [settled, setSettled] = useState(false);
  // A browser that could not fetch the catalogue tries again when the network returns.
  const offline = useOffline();

  useLayoutEffect(() => {
    let wanted = true;
    const speak = (catalogue) => {
      const { language: spoken, region: written } = locale.get();
      if (wanted && (spoken !== language || written !== region)) {
        locale.set(createLocale({ language, region, catalogue: catalogue?.default }));
      }
      setSettled(true);
    };
    if (catalogues[language]) catalogues[language]().then(speak, () => setSettled(true));
    else speak();
    return () => {
      wanted = false;
    };
  }, [language, region, offline]);

  const spoken = useLanguage().language;
  useEffect(() => declareLanguage(spoken), [spoken]);
  return settled;
};
