import type { ReadingSet } from '@/domain/ielts/questionSet';

import { BIRD_NAVIGATION } from './academic/birdNavigation';
import { DEEP_SEA_VENTS } from './academic/deepSeaVents';
import { LANGUAGE_REVIVAL } from './academic/languageRevival';
import { ROMAN_CONCRETE } from './academic/romanConcrete';
import { SHIPPING_CONTAINER } from './academic/shippingContainer';
import { TREE_RINGS } from './academic/treeRings';
import { URBAN_HEAT } from './academic/urbanHeat';
import { VALUE_OF_FORGETTING } from './academic/valueOfForgetting';
import { COMMUNITY_SHOP } from './general/communityShop';
import { EVENING_CLASSES } from './general/eveningClasses';
import { HISTORY_OF_THE_PENCIL } from './general/historyOfThePencil';
import { HOTEL_STAFF_HANDBOOK } from './general/hotelStaffHandbook';
import { ISLAND_FERRY } from './general/islandFerry';
import { RECYCLING_COLLECTIONS } from './general/recyclingCollections';
import { STUDY_SUPPORT_POLICY } from './general/studySupportPolicy';
import { WAREHOUSE_SAFETY } from './general/warehouseSafety';

export const READING_SETS: ReadingSet[] = [
  ROMAN_CONCRETE,
  BIRD_NAVIGATION,
  VALUE_OF_FORGETTING,
  SHIPPING_CONTAINER,
  URBAN_HEAT,
  TREE_RINGS,
  LANGUAGE_REVIVAL,
  DEEP_SEA_VENTS,
  EVENING_CLASSES,
  RECYCLING_COLLECTIONS,
  ISLAND_FERRY,
  HOTEL_STAFF_HANDBOOK,
  WAREHOUSE_SAFETY,
  STUDY_SUPPORT_POLICY,
  HISTORY_OF_THE_PENCIL,
  COMMUNITY_SHOP,
];
