import { buildRightTurnRoute } from '../../../testSupport/routeFixtures';
import { prepareRoute } from './prepareRoute';
import { collectDuePrompts } from './voicePrompts';

const route = prepareRoute(buildRightTurnRoute());

function listSpokenTexts(offsetsMeters) {
  let nextPromptIndex = 0;
  return offsetsMeters.flatMap((offsetMeters) => {
    const due = collectDuePrompts(route, nextPromptIndex, offsetMeters);
    nextPromptIndex = due.nextPromptIndex;
    return due.prompts.map((prompt) => prompt.text);
  });
}

describe('collectDuePrompts', () => {
  test('returns each prompt once and in order', () => {
    const offsetsMeters = Array.from({ length: 101 }, (_, index) => index * 20);

    expect(listSpokenTexts(offsetsMeters)).toEqual([
      'Road 0 now',
      'Road 1 in 400 metres',
      'Road 1 now',
      'Road 2 in 400 metres',
      'Road 2 now',
    ]);
  });

  test('does not repeat a prompt after the offset is corrected backwards', () => {
    expect(listSpokenTexts([610, 590, 610])).toEqual(['Road 1 in 400 metres']);
  });

  test('returns only the nearest prompt of a maneuver when several are due', () => {
    expect(listSpokenTexts([950])).toEqual(['Road 1 now']);
  });

  test('omits an advance prompt whose distance is out of date', () => {
    expect(listSpokenTexts([800])).toEqual([]);
  });

  test('omits the prompts of maneuvers that are behind the vehicle', () => {
    expect(listSpokenTexts([1300])).toEqual([]);
  });
});
