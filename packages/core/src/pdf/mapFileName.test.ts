import { describe, expect, it } from 'vitest';
import { parseMapFileName } from './mapFileName';

const PREFIX = 'ops_arch_e_land_20260812_2105_BearCreek_ORDEF000412';

describe('parseMapFileName', () => {
  it('parses a standard name', () => {
    expect(parseMapFileName(`${PREFIX}_0813day.pdf`)).toEqual({
      mapType: 'Operations',
      incidentName: 'Bear Creek',
      incidentId: 'ORDEF000412',
      createdDate: '2026-08-12',
      createdTime: '21:05',
      shift: { date: '2026-08-13', period: 'day' },
    });
  });

  it.each([
    ['_0813Night.PDF', 'night'],
    ['_0813_day.pdf', 'day'],
    ['_20260813day.pdf', 'day'],
    ['_0813day (1).pdf', 'day'],
    ['_0813day-2.pdf', 'day'],
    ['_0813day_opt.pdf', 'day'],
    ['_0813.pdf', null],
  ])('reads the shift from %s', (suffix, period) => {
    expect(parseMapFileName(PREFIX + suffix)?.shift).toEqual({ date: '2026-08-13', period });
  });

  it('puts a January shift in the year after a December map', () => {
    const name = parseMapFileName(
      'iap_8_5x11_port_MPall_20261231_2200_Oak_CALPF003001_0101day.pdf',
    );
    expect(name?.shift?.date).toBe('2027-01-01');
  });

  it('does not take a number in the incident name for the shift', () => {
    const name = parseMapFileName('ops_20260812_2105_Road_0702_ORDEF000412_0813day.pdf');
    expect(name).toMatchObject({ incidentName: 'Road 0702', shift: { date: '2026-08-13' } });
  });

  it('returns null for each part that a shortened name lacks', () => {
    expect(parseMapFileName('pio_11x17_20260812_BearCreek.pdf')).toEqual({
      mapType: null,
      incidentName: 'Bear Creek',
      incidentId: null,
      createdDate: '2026-08-12',
      createdTime: null,
      shift: null,
    });
  });

  it.each(['Trail map.pdf', 'ops_20261340_Oak.pdf'])('returns null for %s', (fileName) => {
    expect(parseMapFileName(fileName)).toBeNull();
  });
});
