const HORIZON = 330;
const SUN_X = 640;
const INK = '#0d0e1c';
const LAMP = '#ffe0a0';

const repeat = (count, draw) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

/** One frame, as SVG: the sun sets while a ferry nears a lighthouse. */
export function drawScene(seconds, filmSeconds) {
  const dusk = seconds / filmSeconds;

  return `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="540">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="#1f2444"/><stop offset=".72" stop-color="#8f4f58"/><stop offset="1" stop-color="#e9a05e"/>
    </linearGradient>
    <linearGradient id="sea" x2="0" y2="1">
      <stop stop-color="#38365a"/><stop offset="1" stop-color="#161a33"/>
    </linearGradient>
    <linearGradient id="beam">
      <stop stop-color="${LAMP}" stop-opacity=".45"/><stop offset="1" stop-color="${LAMP}" stop-opacity="0"/>
    </linearGradient>
    ${sky(dusk)}${sea(seconds, dusk)}${ferry(seconds, dusk)}${shore(seconds)}
  </svg>`;
}

function sky(dusk) {
  const star = index =>
    `<circle cx="${(index * index * 97 + 40) % 960}" cy="${(index * 53 + 15) % 170}" r="1.3"/>`;

  return `<rect width="960" height="${HORIZON}" fill="url(#sky)"/>
    <g fill="#fff" opacity="${0.15 + 0.6 * dusk}">${repeat(26, star)}</g>
    <circle cx="${SUN_X}" cy="${HORIZON - 36 + 44 * dusk}" r="52" fill="${LAMP}"/>
    <path transform="translate(${30 * dusk})" d="M690 200h150M740 216h150M370 238h110M330 252h90"
      stroke="#d98a70" stroke-width="9" stroke-linecap="round" opacity=".4"/>
    <path d="M790 ${HORIZON}l50-15 34 4 44-17 42 9v19z" fill="#4d3652"/>`;
}

function sea(seconds, dusk) {
  const glint = index => {
    const reach = 50 - index * 7 + 6 * Math.sin(1.3 * seconds + index * 2);
    return `M${SUN_X - reach} ${HORIZON + 12 + index * 16}h${2 * reach}`;
  };
  const wave = index => {
    const x = ((index * 367) % 940) + 10 * Math.sin(0.7 * seconds + index);
    return `M${x} ${HORIZON + 16 + index * 9}h${22 + index * 2}`;
  };

  return `<rect y="${HORIZON}" width="960" height="210" fill="url(#sea)"/>
    <g stroke-linecap="round">
      <path d="${repeat(21, wave)}" stroke="#4b4b78" stroke-width="2" opacity=".6"/>
      <path d="${repeat(6, glint)}" stroke="#e9a05e" stroke-width="4" opacity="${1 - 0.5 * dusk}"/>
    </g>`;
}

function ferry(seconds, dusk) {
  const near = Math.sin((dusk * Math.PI) / 2);
  const y = HORIZON + 6 + 42 * near + Math.sin(1.4 * seconds);
  const pane = index =>
    `<rect x="${index * 14 - 38}" y="-30" width="8" height="7"/>`;

  return `<g transform="translate(${790 - 285 * near} ${y}) scale(${0.55 + 0.65 * near}) rotate(${Math.sin(seconds)})">
      <path d="M-72-20l26 2v-19h12v-14h38l3-15h13v15h8v14h22v19h16l-6 18h-116z" fill="${INK}"/>
      <g fill="${LAMP}">${repeat(6, pane)}<rect x="-30" y="-47" width="16" height="5"/></g>
    </g>`;
}

function shore(seconds) {
  const person = (x, height) =>
    `<circle cx="${x}" cy="${348 - height}" r="5.5"/><path d="M${x - 8} 357l2-${height - 4}q6-8 12 0l2 ${height - 4}z"/>`;

  return `<path transform="translate(138 130) scale(${Math.cos(0.5 * seconds)} 1)" d="M0-4l520-44v96L0 4z" fill="url(#beam)"/>
    <rect x="127" y="120" width="22" height="20" fill="${LAMP}"/>
    <g fill="${INK}">
      <path d="M118 121l20-26 20 26zM116 139h44v7h-7l9 134h-48l9-134h-7z"/>
      <path d="M0 290l135-22 85 44 44 45h146v7h-8v26h-6v-26h-40v30h-6v-30h-80l50 76 40 100H0z"/>
      ${person(335, 36)}${person(368, 32)}
    </g>`;
}
