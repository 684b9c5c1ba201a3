import type { VNode } from 'preact';
import type { Product, Species } from './catalogue';

const LEAF_COLORS = ['#24543a', '#35734a', '#4f8f58'];

/** A stem is drawn upwards from the origin, in the current colour. */
const STEMS: Record<Species, VNode> = {
  fern: (
    <g>
      <path d="M0 0V-172" stroke="currentColor" stroke-width="2" />
      {drawLeafPairs(
        13,
        (index) => `translate(0 ${-48 - index * 10}) rotate(68) scale(${0.62 - index * 0.04})`,
      )}
    </g>
  ),
  monstera: (
    <g>
      <path d="M0 0V-120" stroke="currentColor" stroke-width="4" />
      {[1, -1].map((side) => (
        <path
          transform={`translate(0 -112) scale(${side} 1)`}
          d="M-1 0C10 18 34 16 42-2L17-10q-4-4 2-4l26 2q2-10 0-18l-29 2q-5-3 1-5l25-7q-3-8-9-15L12-44q-5-1 0-5l14-13Q14-74-1-82z"
        />
      ))}
    </g>
  ),
  snake: (
    <g>
      <path d="M-7 0C-22-70-18-140 0-196 18-140 22-70 7 0z" stroke="#d8cf6c" stroke-width="3" />
      {[50, 72, 94, 116, 138].map((height) => (
        <path
          d={`M-9 ${-height}l5-4 4 4 5-4 4 4`}
          fill="none"
          stroke="#ffffff55"
          stroke-width="3"
        />
      ))}
    </g>
  ),
  olive: (
    <g>
      <path d="M0 0V-176" stroke="#7a6248" stroke-width="3" />
      <g opacity="0.72">
        {drawLeafPairs(6, (index) => `translate(0 ${-76 - index * 20}) rotate(38) scale(0.66)`)}
      </g>
    </g>
  ),
  lavender: (
    <g>
      <path d="M0 0V-176" stroke="currentColor" stroke-width="2" />
      {drawLeafPairs(3, (index) => `translate(0 ${-16 - index * 22}) rotate(20) scale(0.4 0.7)`)}
      <g fill="#7d62b3">
        {drawLeafPairs(
          7,
          (index) => `translate(0 ${-124 - index * 9}) rotate(${44 - index * 5}) scale(0.42 0.26)`,
        )}
      </g>
    </g>
  ),
  pilea: (
    <g>
      <path d="M0 0V-130" stroke="#86ad66" stroke-width="3" />
      <circle cy="-140" r="27" />
      <circle cy="-132" r="3" fill="#cfe3ae" />
    </g>
  ),
};

/** The number of stems, and the angle of the outermost stem in degrees. */
const FANS: Record<Species, { stemCount: number; maxAngle: number }> = {
  fern: { stemCount: 11, maxAngle: 78 },
  monstera: { stemCount: 5, maxAngle: 52 },
  snake: { stemCount: 7, maxAngle: 22 },
  olive: { stemCount: 5, maxAngle: 26 },
  lavender: { stemCount: 11, maxAngle: 36 },
  pilea: { stemCount: 9, maxAngle: 72 },
};

function drawLeafPairs(pairCount: number, getTransform: (index: number) => string): VNode[] {
  return Array.from({ length: pairCount }, (_, index) => index).flatMap((index) =>
    [1, -1].map((side) => (
      <path transform={`scale(${side} 1) ${getTransform(index)}`} d="M0 0Q-15-24 0-50 15-24 0 0" />
    )),
  );
}

function drawFoliage(species: Species): VNode[] {
  const { stemCount, maxAngle } = FANS[species];
  return Array.from({ length: stemCount }, (_, index) => {
    const offset = (2 * index) / (stemCount - 1) - 1;
    const scale = 1 - 0.24 * Math.abs(offset) - 0.16 * (index % 2);
    return (
      <g
        transform={`translate(${offset * 16} 0) rotate(${offset * maxAngle}) scale(${scale})`}
        style={{ color: LEAF_COLORS[index % LEAF_COLORS.length] }}
        fill="currentColor"
      >
        {STEMS[species]}
      </g>
    );
  });
}

export function PlantPicture({ product }: { product: Product }): VNode {
  return (
    <svg
      class="picture"
      viewBox="-160 -240 320 350"
      style={{ background: product.backgroundColor }}
      aria-hidden="true"
    >
      <ellipse cy="80" rx="62" ry="7" fill="#00000014" />
      {drawFoliage(product.species)}
      <path d="M-44 0h88l-9 70q-1 10-12 10h-46q-11 0-12-10z" fill={product.potColor} />
      <path d="M-43 12h86l-8 58q-1 10-12 10H12q12-4 15-62h-69z" fill="#00000016" />
      <rect x="-49" y="-4" width="98" height="17" rx="4" fill={product.potColor} />
    </svg>
  );
}
