import { View } from 'react-native';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { makeStyles, radius, size, space } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useToastFloor, type ToastContent } from './toast';
import { Touchable } from './Touchable';

function ToastCard({ message, icon, action }: ToastContent) {
  const styles = useStyles();
  const floor = useToastFloor();
  return (
    <View role="status" style={[styles.toast, { marginBottom: floor.height }]}>
      <Icon name={icon} size={20} color="action" />
      <Text variant="label" color="onBar" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        >
          <Text variant="strong" color="action">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const config: ToastConfig = {
  message: ({ props, isVisible }: ToastConfigParams<ToastContent>) => isVisible && <ToastCard {...props} />,
};

export function ToastHost() {
  return <Toast config={config} type="message" position="bottom" bottomOffset={space.sm} />;
}

const useStyles = makeStyles(({ colors, floating }) => ({
  toast: {
    ...floating,
    width: '92%',
    maxWidth: size.sheet,
    minHeight: size.field,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.bar,
  },
  message: { flex: 1, padding: space.md },
  action: { minHeight: size.field, justifyContent: 'center', paddingHorizontal: space.lg },
}));
