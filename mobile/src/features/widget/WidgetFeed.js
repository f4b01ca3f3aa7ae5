import { skipToken } from '@reduxjs/toolkit/query';

import { api } from '../../api/api';
import { isRefusal } from '../../api/errors';
import { useProfile } from '../../api/profileApi';
import { useWidget } from './useWidget';

const { useWidgetSummaryQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    widgetSummary: build.query({ query: (eventId) => `/events/${eventId}/summary` }),
  }),
});

/** Draws nothing: it hands the followed event's figures to the home-screen widget. */
const WidgetFeed = () => {
  const eventId = useProfile()?.followedEventId;
  const { currentData, error } = useWidgetSummaryQuery(eventId ?? skipToken);
  useWidget(isRefusal(error) ? null : eventId, currentData);
  return null;
};

export default WidgetFeed;
