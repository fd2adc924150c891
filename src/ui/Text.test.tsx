import { render, screen } from '@testing-library/react-native';

import { Text } from './Text';

test.each([
  ['श्री कृष्ण की किताब', 'Baloo2_500Medium'],
  ['എൻ്റെ എന്റെ മീരയ്ക്ക്', 'NotoSansMalayalam_500Medium'],
  ['അവന്\u200D', 'NotoSansMalayalam_500Medium'],
])(
  'sets the conjuncts of %s as one run in the bundled font of their script',
  (text, fontFamily) => {
    render(<Text variant="narration">{`Hello ${text}`}</Text>);

    expect(screen.getByText(text)).toHaveStyle({ fontFamily });
  },
);

test('keeps the line height at which Baloo 2 is not clipped', () => {
  render(
    <Text fontSize={20} allowFontScaling={false}>
      Meera
    </Text>,
  );

  expect(screen.getByText('Meera')).toHaveStyle({ lineHeight: 32 });
});
