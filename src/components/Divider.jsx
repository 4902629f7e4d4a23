import { View } from 'react-native';

import { createThemedStyles } from '../styles/theme';

export default function Divider({ style }) {
  const styles = useStyles();

  return <View style={[styles.divider, style]} />;
}

const useStyles = createThemedStyles(colors => ({
  divider: { height: 1, backgroundColor: colors.divider },
}));
