import { spreadMarks } from '../src/components/charts/spreadMarks';

const tag = (x) => ({ icon: 'tag', x });
const flag = (x) => ({ icon: 'flag', x });

test.each([
  ['far apart stay in place', [tag(20), flag(100)], [0, 0]],
  ['close together stand side by side', [tag(94), flag(100)], [-10, 0]],
  ['of one kind share an icon', [tag(90), tag(94), tag(94), flag(100)], [null, null, -10, 0]],
])('marks %s', (_name, marks, shifts) => {
  expect(spreadMarks(marks, 16)).toEqual(shifts);
});
