/**
 * Slope classes 2 to 5 of the National Fire Danger Rating System. Class 1, up to 25%, is not
 * colored. None is red, which on the map means fire.
 */
export const SLOPE_CLASSES = [
  { abovePercent: 25, label: '26–40%', color: '#FFE14D' },
  { abovePercent: 40, label: '41–55%', color: '#F79A1E' },
  { abovePercent: 55, label: '56–75%', color: '#A23DBF' },
  { abovePercent: 75, label: 'Over 75%', color: '#251A66' },
];
