import { mergeMilestones } from './mergeMilestones';

const PILOT = { id: 'pilot', title: 'Pilot', dueDate: '2027-03-01' };
const LAUNCH = { id: 'launch', title: 'Launch', dueDate: '2027-04-01' };
const DELAYED_PILOT = { ...PILOT, dueDate: '2027-03-15' };
const RENAMED_PILOT = { ...PILOT, title: 'First pilot' };

test.each([
  {
    name: "a teammate's change to an unedited row is kept",
    edited: [PILOT, LAUNCH],
    latest: [DELAYED_PILOT],
    expected: [DELAYED_PILOT, LAUNCH],
  },
  {
    name: 'an unedited row that a teammate deleted stays deleted',
    edited: [PILOT, LAUNCH],
    latest: [],
    expected: [LAUNCH],
  },
  {
    name: 'a row removed in the form stays removed',
    edited: [],
    latest: [PILOT],
    expected: [],
  },
  {
    name: "an edited row replaces a teammate's change",
    edited: [RENAMED_PILOT],
    latest: [DELAYED_PILOT],
    expected: [RENAMED_PILOT],
  },
  {
    name: 'a retry after a lost response does not duplicate a new row',
    edited: [PILOT, LAUNCH],
    latest: [PILOT, { ...LAUNCH, id: 'stored' }],
    expected: [PILOT, LAUNCH],
  },
])('$name', ({ edited, latest, expected }) => {
  expect(mergeMilestones({ base: [PILOT], edited, latest })).toEqual(expected);
});
