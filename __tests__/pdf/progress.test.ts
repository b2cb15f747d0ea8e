import { thinned } from '@/pdf/progress';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function reportedOf32(msEach: number) {
  const reported = [];
  const report = thinned((done) => reported.push(done * 32));
  for (let sheet = 1; sheet <= 32; sheet++) {
    jest.advanceTimersByTime(msEach);
    report(sheet / 32);
  }
  return reported;
}

it('reports quick work in large steps, slow work in small ones, and always the end', () => {
  expect(reportedOf32(1)).toEqual([4, 8, 12, 16, 20, 24, 28, 32]);
  expect(reportedOf32(100)).toEqual([3, 6, 9, 12, 15, 18, 21, 24, 27, 30, 32]);
});
