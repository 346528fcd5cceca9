import timings from "@/assets/audio/listening/timings.json";
import bankMenu from "@/assets/content/listening/bank_menu.json";
import boardingCall from "@/assets/content/listening/boarding_call.json";
import cancelledFlight from "@/assets/content/listening/cancelled_flight.json";
import changeOfPlans from "@/assets/content/listening/change_of_plans.json";
import courseEnrolment from "@/assets/content/listening/course_enrolment.json";
import dentistVoicemail from "@/assets/content/listening/dentist_voicemail.json";
import excursionBriefing from "@/assets/content/listening/excursion_briefing.json";
import festivalChanges from "@/assets/content/listening/festival_changes.json";
import forecast from "@/assets/content/listening/forecast.json";
import hotelBreakfast from "@/assets/content/listening/hotel_breakfast.json";
import libraryHours from "@/assets/content/listening/library_hours.json";
import localNews from "@/assets/content/listening/local_news.json";
import metroClosure from "@/assets/content/listening/metro_closure.json";
import museumRules from "@/assets/content/listening/museum_rules.json";
import officeMove from "@/assets/content/listening/office_move.json";
import parcelPickup from "@/assets/content/listening/parcel_pickup.json";
import platformChange from "@/assets/content/listening/platform_change.json";
import rescheduledInterview from "@/assets/content/listening/rescheduled_interview.json";
import supermarketOffer from "@/assets/content/listening/supermarket_offer.json";
import trafficBulletin from "@/assets/content/listening/traffic_bulletin.json";
import waterCut from "@/assets/content/listening/water_cut.json";
import type { ListeningExercise, Timing } from "@/types/content";

const TIMINGS: Record<string, Timing> = timings;

export const EXERCISES = [
  platformChange,
  supermarketOffer,
  boardingCall,
  dentistVoicemail,
  libraryHours,
  hotelBreakfast,
  parcelPickup,
  metroClosure,
  forecast,
  museumRules,
  bankMenu,
  waterCut,
  courseEnrolment,
  changeOfPlans,
  cancelledFlight,
  trafficBulletin,
  rescheduledInterview,
  officeMove,
  festivalChanges,
  localNews,
  excursionBriefing,
].map((script) => ({ ...script, ...TIMINGS[script.id] })) as ListeningExercise[];
