/**
 * Slope classes 2 to 5 of the National Fire Danger Rating System. Class 1, up to 25%, is not
 * colored. None is red, which means fire, and their red channels differ for the night red theme.
 */
export const SLOPE_CLASSES = [
  { abovePercent: 25, label: '26–40%', color: '#FFE14D' },
  { abovePercent: 40, label: '41–55%', color: '#CC7400' },
  { abovePercent: 55, label: '56–75%', color: '#8A2BC2' },
  { abovePercent: 75, label: 'Over 75%', color: '#101018' },
];
