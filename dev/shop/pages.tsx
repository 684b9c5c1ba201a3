import type { VNode } from 'preact';
import { PRODUCTS, type Product } from './catalogue';
import { PlantPicture } from './PlantPicture';

export interface ShopPage {
  path: string;
  title: string;
  content: VNode;
}

const CARE_ADVICE = {
  'Water less than you think':
    'Push a finger into the soil. If the top inch is dry, water well and let the pot drain.',
  'Find the light':
    'Most houseplants want a bright room and no direct midday sun. Turn the pot now and then.',
  'Read the leaves': 'Yellow usually means too much water. Brown, crisp tips mean dry air.',
};

const DELIVERY_TERMS = {
  Delivery:
    'Two to four working days, and free over $60. Plants travel upright in plastic-free boxes.',
  Returns: 'Changed your mind? Returns are free for 30 days.',
  'Arrived unhappy?': 'Tell us in the chat, with your order number, and we will put it right.',
};

export const SHOP_PAGES: ShopPage[] = [
  { path: '/', title: 'Plants for home and garden', content: <Home /> },
  {
    path: '/plants',
    title: 'All plants',
    content: (
      <>
        <h1>All plants</h1>
        <ProductGrid products={PRODUCTS} />
      </>
    ),
  },
  {
    path: '/care',
    title: 'Plant care',
    content: <Guide title="Plant care" sections={CARE_ADVICE} />,
  },
  {
    path: '/delivery',
    title: 'Delivery and returns',
    content: <Guide title="Delivery and returns" sections={DELIVERY_TERMS} />,
  },
  ...PRODUCTS.map((product) => ({
    path: `/plants/${product.slug}`,
    title: product.name,
    content: <ProductDetails product={product} />,
  })),
];

function Home(): VNode {
  return (
    <>
      <section class="hero">
        <div>
          <h1>Good plants, grown slowly.</h1>
          <p>
            Raised in our own glasshouses, potted by hand and sent to your door with everything you
            need to keep them happy.
          </p>
          <a class="button" href="/plants">
            Shop all plants
          </a>
        </div>
        <div class="arches">
          {PRODUCTS.slice(0, 2).map((product) => (
            <PlantPicture product={product} />
          ))}
        </div>
      </section>
      <h2>Fresh from the glasshouse</h2>
      <ProductGrid products={PRODUCTS.slice(2)} />
    </>
  );
}

function ProductGrid({ products }: { products: Product[] }): VNode {
  return (
    <div class="products">
      {products.map((product) => (
        <a href={`/plants/${product.slug}`}>
          <PlantPicture product={product} />
          <strong>{product.name}</strong>
          <span>{product.price}</span>
        </a>
      ))}
    </div>
  );
}

function ProductDetails({ product }: { product: Product }): VNode {
  return (
    <section class="hero">
      <PlantPicture product={product} />
      <div>
        <h1>{product.name}</h1>
        <p>
          <i>{product.botanicalName}</i> · {product.price}, pot included
        </p>
        <p>{product.description}</p>
        <dl>
          <dt>Light</dt>
          <dd>{product.light}</dd>
          <dt>Water</dt>
          <dd>{product.water}</dd>
        </dl>
        <a class="button" href="/care">
          How to care for it
        </a>
      </div>
    </section>
  );
}

function Guide({ title, sections }: { title: string; sections: Record<string, string> }): VNode {
  return (
    <article class="guide">
      <h1>{title}</h1>
      {Object.entries(sections).map(([heading, text]) => (
        <section>
          <h2>{heading}</h2>
          <p>{text}</p>
        </section>
      ))}
    </article>
  );
}
