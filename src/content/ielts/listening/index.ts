import type { ListeningSet } from '@/domain/ielts/questionSet';

import { COOKERY_COURSE_ENQUIRY } from './cookeryCourseEnquiry';
import { FESTIVAL_VOLUNTEER_BRIEFING } from './festivalVolunteerBriefing';
import { FOOD_WASTE_PROJECT } from './foodWasteProject';
import { HISTORY_OF_ICE_TRADE } from './historyOfIceTrade';
import { LIBRARY_REOPENING } from './libraryReopening';
import { LOST_PROPERTY_REPORT } from './lostPropertyReport';
import { MEMORY_EXPERIMENT_PLAN } from './memoryExperimentPlan';
import { MUSEUM_PLACEMENT_REVIEW } from './museumPlacementReview';
import { SEAGRASS_MEADOWS } from './seagrassMeadows';
import { SOUND_IN_BUILDINGS } from './soundInBuildings';
import { VILLAGE_HALL_BOOKING } from './villageHallBooking';
import { WETLAND_RESERVE_TOUR } from './wetlandReserveTour';

export const LISTENING_SETS: ListeningSet[] = [
  VILLAGE_HALL_BOOKING,
  LOST_PROPERTY_REPORT,
  COOKERY_COURSE_ENQUIRY,
  WETLAND_RESERVE_TOUR,
  FESTIVAL_VOLUNTEER_BRIEFING,
  LIBRARY_REOPENING,
  FOOD_WASTE_PROJECT,
  MUSEUM_PLACEMENT_REVIEW,
  MEMORY_EXPERIMENT_PLAN,
  HISTORY_OF_ICE_TRADE,
  SEAGRASS_MEADOWS,
  SOUND_IN_BUILDINGS,
];
