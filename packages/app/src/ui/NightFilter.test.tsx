import { render, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { NightFilter } from './NightFilter';
import { ThemeContext } from './useTheme';

function renderBlendMode(hasCamera: boolean) {
  render(
    <ThemeContext value="nightRed">
      <NightFilter hasCamera={hasCamera} />
    </ThemeContext>,
  );
  const [filter] = screen.toJSON().children;
  return StyleSheet.flatten(filter.props.style).mixBlendMode;
}

test('multiplies its content by red', () => {
  expect(renderBlendMode(false)).toBe('multiply');
});

test('does not blend with a camera preview on Android', () => {
  expect(renderBlendMode(true)).toBe(Platform.OS === 'android' ? undefined : 'multiply');
});
