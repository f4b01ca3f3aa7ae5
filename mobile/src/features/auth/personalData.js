import { shareFile } from '../../services/share';

export const sharePersonalData = (data) =>
  shareFile({
    name: 'my-event-sales-data.json',
    type: 'application/json',
    text: JSON.stringify(data, null, 2),
  });
