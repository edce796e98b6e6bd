import { searchRecipients } from '../recipients';

const EMMA = { stayId: 'stay-1', room: '12', guestName: 'Emma Larsen' };

it('does not offer an occupied room as an empty one', () => {
  expect(searchRecipients([EMMA], 'Room 12')).toEqual([EMMA]);
});

it('offers an unoccupied room after the stays that match', () => {
  expect(searchRecipients([EMMA], '1')).toEqual([EMMA, { stayId: null, room: '1', guestName: '' }]);
});
