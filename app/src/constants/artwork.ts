import dishAyamBetutu from '@assets/artwork/dish-ayam-betutu.webp';
import dishClubSandwich from '@assets/artwork/dish-club-sandwich.webp';
import dishFruitPlatter from '@assets/artwork/dish-fruit-platter.webp';
import dishGadoGado from '@assets/artwork/dish-gado-gado.webp';
import dishGrilledFish from '@assets/artwork/dish-grilled-fish.webp';
import dishMieGoreng from '@assets/artwork/dish-mie-goreng.webp';
import dishNasiGoreng from '@assets/artwork/dish-nasi-goreng.webp';
import dishPancakes from '@assets/artwork/dish-pancakes.webp';
import dishPizza from '@assets/artwork/dish-pizza.webp';
import dishSateLilit from '@assets/artwork/dish-sate-lilit.webp';
import dishSmoothieBowl from '@assets/artwork/dish-smoothie-bowl.webp';
import drinkCoconut from '@assets/artwork/drink-coconut.webp';
import drinkCoffee from '@assets/artwork/drink-coffee.webp';
import drinkJuice from '@assets/artwork/drink-juice.webp';
import sceneCeremony from '@assets/artwork/scene-ceremony.webp';
import sceneCliffBeach from '@assets/artwork/scene-cliff-beach.webp';
import sceneHotel from '@assets/artwork/scene-hotel.webp';
import sceneJukungBeach from '@assets/artwork/scene-jukung-beach.webp';
import sceneLakeTemple from '@assets/artwork/scene-lake-temple.webp';
import sceneMarket from '@assets/artwork/scene-market.webp';
import sceneNyepi from '@assets/artwork/scene-nyepi.webp';
import sceneRiceTerrace from '@assets/artwork/scene-rice-terrace.webp';
import sceneSeaTemple from '@assets/artwork/scene-sea-temple.webp';
import sceneSplitGate from '@assets/artwork/scene-split-gate.webp';
import sceneVilla from '@assets/artwork/scene-villa.webp';
import sceneVolcano from '@assets/artwork/scene-volcano.webp';
import sceneWarung from '@assets/artwork/scene-warung.webp';
import sceneWaterfall from '@assets/artwork/scene-waterfall.webp';

/** The bundled illustrations, keyed by the name that the server stores. */
export const ARTWORK = {
  'dish-ayam-betutu': dishAyamBetutu,
  'dish-club-sandwich': dishClubSandwich,
  'dish-fruit-platter': dishFruitPlatter,
  'dish-gado-gado': dishGadoGado,
  'dish-grilled-fish': dishGrilledFish,
  'dish-mie-goreng': dishMieGoreng,
  'dish-nasi-goreng': dishNasiGoreng,
  'dish-pancakes': dishPancakes,
  'dish-pizza': dishPizza,
  'dish-sate-lilit': dishSateLilit,
  'dish-smoothie-bowl': dishSmoothieBowl,
  'drink-coconut': drinkCoconut,
  'drink-coffee': drinkCoffee,
  'drink-juice': drinkJuice,
  'scene-ceremony': sceneCeremony,
  'scene-cliff-beach': sceneCliffBeach,
  'scene-hotel': sceneHotel,
  'scene-jukung-beach': sceneJukungBeach,
  'scene-lake-temple': sceneLakeTemple,
  'scene-market': sceneMarket,
  'scene-nyepi': sceneNyepi,
  'scene-rice-terrace': sceneRiceTerrace,
  'scene-sea-temple': sceneSeaTemple,
  'scene-split-gate': sceneSplitGate,
  'scene-villa': sceneVilla,
  'scene-volcano': sceneVolcano,
  'scene-warung': sceneWarung,
  'scene-waterfall': sceneWaterfall,
} satisfies Record<string, number>;

export type ArtworkName = keyof typeof ARTWORK;

export function isArtworkName(name: string | null | undefined): name is ArtworkName {
  return typeof name === 'string' && Object.hasOwn(ARTWORK, name);
}
