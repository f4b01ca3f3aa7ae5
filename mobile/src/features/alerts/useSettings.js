import { useRef, useState } from 'react';

import { useProfile, useUpdateProfileMutation } from '../../api/profileApi';
import { attempt } from '../../components';
import { useOffline } from '../../sync';

// A profile that an earlier release stored lacks these.
const DEFAULTS = { alertStyle: 'each', summaryMinutes: 15 };

export const settingsOf = (profile) => ({ ...DEFAULTS, ...profile });

/** The profile's settings. A change shows at once, is saved in its turn, and goes if it fails. */
export const useSettings = () => {
  const saved = settingsOf(useProfile());
  const [save] = useUpdateProfileMutation();
  const [unsaved, setUnsaved] = useState([]);
  const lastSave = useRef(Promise.resolve());

  const change = (changes) => {
    setUnsaved((waiting) => [...waiting, changes]);
    lastSave.current = lastSave.current.then(async () => {
      await attempt(save(changes).unwrap());
      setUnsaved((waiting) => waiting.slice(1));
    });
  };

  return { settings: Object.assign(saved, ...unsaved), disabled: useOffline(), change };
};
