/** The paint servers and the filter that the parts refer to by ID. */
export const SVG_DEFINITIONS = `<defs>
  <radialGradient id="highlight" cx="0.48" cy="0.3" r="0.42" fy="0.2">
    <stop offset="0" stop-color="#FFFDF2"/>
    <stop offset="0.35" stop-color="#FFF8E0" stop-opacity="0.42"/>
    <stop offset="1" stop-color="#FFF8E0" stop-opacity="0"/>
  </radialGradient>
  <linearGradient id="sheen" x2="1" y2="1">
    <stop offset="0.1" stop-color="#BBDDF0" stop-opacity="0.35"/>
    <stop offset="0.36" stop-color="#FFFFFF" stop-opacity="0.65"/>
    <stop offset="0.52" stop-color="#DCC8EC" stop-opacity="0.22"/>
    <stop offset="0.68" stop-color="#FFFFFF" stop-opacity="0.55"/>
    <stop offset="0.9" stop-color="#B5E0D8" stop-opacity="0.3"/>
  </linearGradient>
  <radialGradient id="water" cy="0" gradientTransform="scale(1 2)">
    <stop offset="0" stop-color="#6DB4D6" stop-opacity="0.55"/>
    <stop offset="0.6" stop-color="#7FC0DE" stop-opacity="0.3"/>
    <stop offset="1" stop-color="#9CD0E6" stop-opacity="0"/>
  </radialGradient>
  <pattern id="facets" width="3.2" height="3.2" patternUnits="userSpaceOnUse" patternTransform="rotate(35)">
    <circle cx="1.6" cy="1.6" r="1" fill="#FFF1D6" fill-opacity="0.22"/>
  </pattern>
  <linearGradient id="film">
    <stop offset="0" stop-color="#3F86AD" stop-opacity="0"/>
    <stop offset="0.25" stop-color="#3F86AD" stop-opacity="0.85"/>
    <stop offset="0.75" stop-color="#3F86AD" stop-opacity="0.85"/>
    <stop offset="1" stop-color="#3F86AD" stop-opacity="0"/>
  </linearGradient>
  <filter id="grain" filterUnits="userSpaceOnUse" color-interpolation-filters="sRGB">
    <feTurbulence type="fractalNoise" baseFrequency="0.09" numOctaves="3"/>
    <feColorMatrix values="0.3 0 0 0 0.355  0.3 0 0 0 0.35  0.3 0 0 0 0.345  0 0 0 0 1" result="noise"/>
    <feColorMatrix in="SourceGraphic" values="1 0 0 0 0  0 1 0 0 0  0 0 1 0 0  0 0 0 0 1" result="opaque"/>
    <feBlend in="noise" in2="opaque" mode="overlay"/>
    <feComposite in2="SourceGraphic" operator="in"/>
  </filter>
</defs>`;
