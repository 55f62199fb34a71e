import { AppText } from '../AppText';

const LONG_NAME_LENGTH = 40;

/** A heading that shares its row with a photo, so a long `name` is set smaller. */
export function NameHeading({ name }) {
  return (
    <AppText variant={name.length > LONG_NAME_LENGTH ? 'groupTitle' : 'title'} role="heading">
      {name}
    </AppText>
  );
}
