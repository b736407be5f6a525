import {priceRoutes, type Product, productRoutes} from '@brakeline/contract';
import {type Drawing, drawPart} from './part-pictures.ts';
import type {People} from './people.ts';
import type {Stage} from './stage.ts';

/** From small cars up to trucks, which is also the order of their prices. */
const vehicles =
  `Alto 800 2012–23; Alto K10 2014–25; Kwid 2015–25; Wagon R 2019–25; Celerio 2021–25;
  Santro 2018–22; Eeco 2010–25; Tiago, Tigor 2016–25; Swift, Dzire 2018–24; Grand i10, Aura 2019–25;
  Baleno, Glanza 2015–25; i20 2020–25; Punch 2021–25; Amaze 2018–24; Polo, Vento 2010–22;
  Altroz 2020–25; Magnite, Kiger 2020–25; Brezza 2016–25; Ertiga, XL6 2018–25; Venue, Sonet 2019–25;
  Nexon 2017–25; City 2014–25; Verna 2017–23; Duster 2012–22; Tata Ace 2005–25; Bolero 2011–23;
  Creta 2020–25; Seltos, Carens 2019–25; Thar 2020–25; Scorpio 2014–22; Hector 2019–25;
  Harrier, Safari 2019–25; XUV700 2021–25; Innova Crysta 2016–25; Fortuner 2016–25; Tata 407 2010–24`.split(
    /;\s*/,
  );

const ranges: {
  prefix: string;
  from: number;
  name: string;
  category: string;
  rupees: number;
  drawing: Drawing;
}[] = [
  {
    prefix: 'DP',
    from: 1034,
    name: 'Front disc pad set',
    category: 'Disc pads',
    rupees: 480,
    drawing: 'frontPads',
  },
  {
    prefix: 'DP',
    from: 1534,
    name: 'Ceramic disc pad set',
    category: 'Disc pads',
    rupees: 790,
    drawing: 'ceramicPads',
  },
  {
    prefix: 'BS',
    from: 2185,
    name: 'Rear brake shoe set',
    category: 'Shoes',
    rupees: 410,
    drawing: 'shoes',
  },
  {
    prefix: 'RT',
    from: 3010,
    name: 'Front brake rotor',
    category: 'Rotors',
    rupees: 980,
    drawing: 'rotor',
  },
  {
    prefix: 'DR',
    from: 4020,
    name: 'Rear brake drum',
    category: 'Drums',
    rupees: 860,
    drawing: 'drum',
  },
  {
    prefix: 'WC',
    from: 5100,
    name: 'Wheel cylinder',
    category: 'Hydraulics',
    rupees: 290,
    drawing: 'cylinder',
  },
];

const paiseInFives = (rupees: number) => Math.round(rupees / 5) * 500;

export async function seedParts(stage: Stage, {admin, regions}: People): Promise<Product[]> {
  const products: Product[] = [];
  for (const {prefix, from, rupees, drawing, ...range} of ranges) {
    const imageUrl = await stage.upload(admin, await drawPart(drawing));
    for (const [size, vehicleFit] of vehicles.entries()) {
      const product = await stage.call(admin, productRoutes.create, {
        ...range,
        partNumber: `${prefix}-${from + size}`,
        vehicleFit,
        imageUrl,
      });
      products.push(product);
      const price = rupees * (1 + size / 24);
      await Promise.all(
        regions.map((region, distance) =>
          stage.call(admin, priceRoutes.set, {
            productId: product.id,
            regionId: region.id,
            unitPrice: paiseInFives(price * (1 + distance / 50)),
            mrp: paiseInFives(price * 1.39),
          }),
        ),
      );
    }
  }
  return products;
}
