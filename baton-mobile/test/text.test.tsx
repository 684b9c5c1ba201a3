import { render, screen } from '@testing-library/react-native';
import { BarTextScope, Text } from '../components/ui/Text';
import { MAX_BAR_FONT_SCALE } from '../constants/theme';

it('does not limit the font scale of content', () => {
  render(<Text>Where is my order?</Text>);

  expect(screen.getByText('Where is my order?').props.maxFontSizeMultiplier).toBeUndefined();
});

it('limits the font scale inside a bar', () => {
  render(
    <BarTextScope>
      <Text>Take over</Text>
    </BarTextScope>,
  );

  expect(screen.getByText('Take over')).toHaveProp('maxFontSizeMultiplier', MAX_BAR_FONT_SCALE);
});
