import askingForRaise from "@/assets/content/dialogues/asking_for_raise.json";
import bank from "@/assets/content/dialogues/bank.json";
import cafe from "@/assets/content/dialogues/cafe.json";
import carHire from "@/assets/content/dialogues/car_hire.json";
import clientComplaint from "@/assets/content/dialogues/client_complaint.json";
import clothesShop from "@/assets/content/dialogues/clothes_shop.json";
import directions from "@/assets/content/dialogues/directions.json";
import doctor from "@/assets/content/dialogues/doctor.json";
import familyLunch from "@/assets/content/dialogues/family_lunch.json";
import firstDay from "@/assets/content/dialogues/first_day.json";
import flatViewing from "@/assets/content/dialogues/flat_viewing.json";
import gym from "@/assets/content/dialogues/gym.json";
import hikingRoute from "@/assets/content/dialogues/hiking_route.json";
import hotel from "@/assets/content/dialogues/hotel.json";
import jobInterview from "@/assets/content/dialogues/job_interview.json";
import lostLuggage from "@/assets/content/dialogues/lost_luggage.json";
import makingPlans from "@/assets/content/dialogues/making_plans.json";
import market from "@/assets/content/dialogues/market.json";
import newNeighbour from "@/assets/content/dialogues/new_neighbour.json";
import pharmacy from "@/assets/content/dialogues/pharmacy.json";
import phoneSupport from "@/assets/content/dialogues/phone_support.json";
import plumber from "@/assets/content/dialogues/plumber.json";
import policeReport from "@/assets/content/dialogues/police_report.json";
import professionalEmail from "@/assets/content/dialogues/professional_email.json";
import restaurant from "@/assets/content/dialogues/restaurant.json";
import returningItem from "@/assets/content/dialogues/returning_item.json";
import teamMeeting from "@/assets/content/dialogues/team_meeting.json";
import trainTicket from "@/assets/content/dialogues/train_ticket.json";
import vet from "@/assets/content/dialogues/vet.json";
import workplaceTalk from "@/assets/content/dialogues/workplace_talk.json";
import type { Dialogue } from "@/types/content";

export const DIALOGUES = [
  newNeighbour,
  cafe,
  market,
  makingPlans,
  clothesShop,
  restaurant,
  pharmacy,
  doctor,
  returningItem,
  familyLunch,
  vet,
  flatViewing,
  plumber,
  bank,
  phoneSupport,
  gym,
  directions,
  trainTicket,
  hotel,
  lostLuggage,
  carHire,
  hikingRoute,
  policeReport,
  firstDay,
  workplaceTalk,
  professionalEmail,
  jobInterview,
  teamMeeting,
  clientComplaint,
  askingForRaise,
] as Dialogue[];
