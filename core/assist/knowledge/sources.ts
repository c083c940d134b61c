export interface Source {
  title: string;
  url: string;
}

export const SOURCES = {
  circleTrackMicro: {
    title: 'Circle Track, “Micro Sprint Moment Centers”',
    url: 'http://www.circletrack.com/techarticles/1307_why_do_we_get_technical_track_tech_qa/micro_spirit_moments.html',
  },
  circleTrackBite: {
    title: 'Circle Track, on forward bite and gearing',
    url: 'http://www.circletrack.com/chassistech/ctrp_0712_last_season_tips/late_season_tips3.html',
  },
  circleTrackExit: {
    title: 'Circle Track, on exit handling',
    url: 'http://www.circletrack.com/howto/ctrp_0709_solving_exit_handling_problems/page_2.html',
  },
  handlingBalance: {
    title: 'Dave Lum, “Handling & Handling Balance”',
    url: 'http://www.datsuns.com/Tech/handling.htm',
  },
  crgGuide: {
    title: 'CRG kart setup guide',
    url: 'https://github.com/ohyeah2389/Modular-Kart/blob/969c458776fb3459c217481f928920abecb99ced/References/crg_setup_guide.md',
  },
  superbikeCoach: {
    title: 'Superbike-Coach suspension guide',
    url: 'https://www.superbike-coach.com/coachs-blog/coachs-motorcycle-support/motorcycle-suspension-guide',
  },
  serpentBook: {
    title: 'Serpent 720 setup book',
    url: 'https://manualshive.com/ru/manual/serpent/seven20/1246523?page=22',
  },
} satisfies Record<string, Source>;
