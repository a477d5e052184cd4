import AudioLines from 'lucide-react-native/icons/audio-lines';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import MapIcon from 'lucide-react-native/icons/map';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TagIcon from 'lucide-react-native/icons/tag';
import Users from 'lucide-react-native/icons/users';
import Video from 'lucide-react-native/icons/video';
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
          Sound and Photo mode store only the sound that is in a recording. A report keeps how loud it was, not what was
          said.
        </Explanation>
        <Explanation icon={Video} title="In Video mode">
          Sound goes to a temporary file, so that a clip can start before its trigger. What no clip needs is deleted
          about every half hour and when you disarm. Video from before the sound is deleted every two minutes.
        </Explanation>
        <Explanation icon={Lock} title="With the screen locked">
          Only Sound mode listens in the background, and only while it is armed or recording. Your phone shows its
          microphone sign for that time.
        </Explanation>
        <Explanation icon={TagIcon} title="Tag suggestions">
          They come from comparing your own recordings, on this phone.
        </Explanation>
        <Explanation icon={FileText} title="Names and addresses for a diary">
          They are printed only in a diary that you share, and are in no export.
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
