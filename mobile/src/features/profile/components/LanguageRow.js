import { languageAmong, LANGUAGES, t } from '@event-sales/core/language';

import { useProfile, useUpdateProfileMutation } from '../../../api/profileApi';
import { attempt, PickerSheet, Row, useSheet } from '../../../components';
import { useDeviceLocale } from '../../../services/deviceLocale';
import { useOffline } from '../../../sync';

const LanguageRow = () => {
  const chosen = useProfile()?.language ?? null;
  const [save] = useUpdateProfileMutation();
  const sheet = useSheet();
  const name = LANGUAGES[languageAmong(useDeviceLocale().languages)];
  const options = [
    { value: null, label: t('As on this device ({name})', { name }) },
    ...Object.entries(LANGUAGES).map(([value, label]) => ({ value, label })),
  ];
  return (
    <>
      <Row
        icon="translate"
        title={t('Language')}
        subtitle={(options.find(({ value }) => value === chosen) ?? options[0]).label}
        disabled={useOffline()}
        onPress={() => sheet.open()}
      />
      <PickerSheet
        {...sheet.props}
        title={t('Language')}
        options={options}
        value={chosen}
        onChange={(language) => attempt(save({ language }).unwrap())}
      />
    </>
  );
};

export default LanguageRow;
