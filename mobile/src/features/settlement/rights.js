import { useProfile } from '../../api/profileApi';

/** Gives `rightsOver(balance)`. The server decides; this only keeps useless buttons off the screen. */
export const useRightsOver = (event) => {
  const memberships = useProfile()?.memberships ?? [];
  return ({ membershipId }) => {
    const isOwn = memberships.some(({ id }) => id === membershipId);
    const maySetTerms = event.role === 'organizer' || (event.role === 'promoter' && !isOwn);
    return { isOwn, maySetTerms, mayPay: maySetTerms && event.status !== 'draft' };
  };
};
