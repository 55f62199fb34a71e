import { View } from 'react-native';

import { AppText } from '../AppText';

export function ScreenTitle({ title, subtitle }) {
  return (
    <View>
      <AppText variant="largeTitle" role="heading">
        {title}
      </AppText>
      {Boolean(subtitle) && <AppText color="textSecondary">{subtitle}</AppText>}
    </View>
  );
}
