import { mkdirSync, mkdtempSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { filesIn, run, scratchFolder } from './app.js';

const scratch = scratchFolder();
// These runs are too short for Java's optimizing compiler to pay for itself.
const QUICK_START = ['-XX:TieredStopAtLevel=1', '-XX:+UseSerialGC'];
const jar = path.join(scratch, 'feed.jar');

await run('kotlinc', [
  ...QUICK_START.map((option) => `-J${option}`),
  ...filesIn('android/app/src/main/java/app/eventsales/widget/feed', '.kt'),
  'native-checks/kotlin/FeedDriver.kt',
  // The language version that React Native's Gradle plugin builds with.
  ...['-language-version', '2.1', '-include-runtime', '-d', jar],
]);

/** The Android widget's own feed on a fresh phone. Each action gives the lines then shown, or null. */
export function kotlinWidget() {
  const phone = mkdtempSync(path.join(scratch, 'phone-'));
  const [folder, access] = ['widget', 'access'].map((name) => path.join(phone, name));
  const drive = async (action) => {
    const shown = await run('java', [
      ...QUICK_START,
      '-Duser.language=de',
      '-jar',
      jar,
      phone,
      action,
    ]);
    return shown ? shown.split('\n') : null;
  };
  return {
    grant: (server, token) => writeFileSync(access, `${server}\n${token}`),
    publish(snapshot) {
      mkdirSync(folder, { recursive: true });
      writeFileSync(path.join(folder, 'draft.json'), JSON.stringify(snapshot));
      return drive('publish');
    },
    refresh: () => drive('refresh'),
    leftOnPhone: () => readdirSync(phone),
  };
}
