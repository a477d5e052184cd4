import AudioLines from 'lucide-react-native/icons/audio-lines';
import Mail from 'lucide-react-native/icons/mail';
import MapIcon from 'lucide-react-native/icons/map';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { Explanation } from '../../components/Explanation';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen largeTitle="Privacy" subtitle="No account, no ads and no tracking.">
      <Section title="What stays on this phone">
        <Explanation icon={Smartphone} title="Your library">
          Recordings, notes, tags, locations and reports are kept here only, and not in iCloud or Android backups.
          Export them before you change phones or remove the app.
        </Explanation>
        <Explanation icon={AudioLines} title="What it hears while armed">
          Sound goes to a temporary file, so that a clip can start before its trigger. What no clip needs is deleted
          about every half hour and when you disarm. Video before the sound is deleted every two minutes.
        </Explanation>
      </Section>
      <Section title="What leaves it">
        <Explanation icon={MapIcon} title="Map tiles">
          The map loads its picture from Apple Maps on iPhone and OpenFreeMap on Android. They see which area you look
          at.
        </Explanation>
        <Explanation icon={Mail} title="Messages to the developer">
          The contact form sends your message, the app’s version and a reply address if you give one.
        </Explanation>
        <Explanation icon={Share} title="What you share">
          Recordings, diaries and exports go only where you send them.
        </Explanation>
      </Section>
      <Section title="Other people">
        <Explanation icon={Users} title="Ask before you record">
          Recording other people or their conversations may need their consent. The rules depend on where you live.
        </Explanation>
      </Section>
    </Screen>
  );
}
