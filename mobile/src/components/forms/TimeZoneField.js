import { t } from '@event-sales/core/language';
import moment from 'moment-timezone';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import ChoiceField from './ChoiceField';

const TimeZoneField = ({ form, name = 'timezone', label = t('Time zone'), ...props }) => {
  const current = useWatch({ control: form.control, name });
  const options = useMemo(() => {
    // Listing by country leaves out the aliases kept for old software.
    const zones = moment.tz.countries().flatMap((country) => moment.tz.zonesForCountry(country));
    return [...new Set([current, ...zones.sort(), 'UTC'].filter(Boolean))].map((zone) => ({
      value: zone,
      label: zone.replace(/_/g, ' '),
    }));
  }, [current]);
  return <ChoiceField form={form} name={name} label={label} options={options} {...props} />;
};

export default TimeZoneField;
