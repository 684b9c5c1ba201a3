import { render, screen } from '@testing-library/react-native';
import { SegmentedControl } from '../components/ui/SegmentedControl';

const OPTIONS = [{ value: 'ai', label: 'AI' }];

// The test renderer computes no layout, so these tests check the class that decides it.
function renderSegmentClasses({ isFullWidth }: { isFullWidth?: boolean }): string[] {
  render(
    <SegmentedControl
      label="Mode"
      options={OPTIONS}
      value="ai"
      isFullWidth={isFullWidth}
      onChange={jest.fn()}
    />,
  );
  return String(screen.getByRole('radio').props.className).split(' ');
}

it('leaves the rest of its row to its siblings by default', () => {
  expect(renderSegmentClasses({})).not.toContain('grow');
});

it('stretches its segments when it is full width', () => {
  expect(renderSegmentClasses({ isFullWidth: true })).toContain('grow');
});
