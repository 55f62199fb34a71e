import { AppText } from '../../components/AppText';
import { SectionCard } from '../../components/layout/SectionCard';

export function PrivacyCard() {
  return (
    <SectionCard icon="shield-lock-outline" title="What leaves this device">
      <AppText variant="secondary">
        While you are signed in to iCloud, what you save here, photos and receipts included, is
        copied to Pintuck’s server for your other devices. It is tied to a random key in your
        iCloud, not to your name, email or Apple Account.
      </AppText>
      <AppText variant="secondary">
        Google’s Firebase Crashlytics receives crash reports and technical details, such as the
        device model, but nothing that you type or photograph.
      </AppText>
    </SectionCard>
  );
}
