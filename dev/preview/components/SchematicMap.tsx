const LIGHT_COLORS = {
  land: '#E6ECE2',
  park: '#C8E2BF',
  water: '#B5D5F3',
  street: '#FFFFFF',
  highway: '#FFDF99',
};
const DARK_COLORS = {
  land: '#1B2638',
  park: '#1C3A33',
  water: '#1B3A63',
  street: '#2E3D57',
  highway: '#66562B',
};

/** An invented street plan that stands in for map tiles. */
export function SchematicMap({ isDark }: { isDark: boolean }) {
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  return (
    <svg viewBox="0 0 360 720" preserveAspectRatio="xMidYMid slice" aria-hidden>
      <rect width="360" height="720" fill={colors.land} />
      <g fill={colors.park}>
        <rect x="40" y="372" width="76" height="58" rx="8" />
        <rect x="132" y="84" width="64" height="72" rx="8" />
        <rect x="28" y="566" width="56" height="60" rx="8" />
      </g>
      <g fill="none">
        <path
          d="M300-10C310 110 226 170 246 290s44 120 16 220S210 640 236 730"
          stroke={colors.water}
          strokeWidth="22"
        />
        <path
          d="M44 0 6 720M112 0l42 720M216 0l-24 720M306 0l42 720M0 74l360-20M0 190l360-24M0 284l244-14M0 450l360-24M0 540l360 16M0 656l360-18"
          stroke={colors.street}
          strokeWidth="8"
        />
        <path d="m0 348 360-26" stroke={colors.highway} strokeWidth="6" />
      </g>
    </svg>
  );
}
