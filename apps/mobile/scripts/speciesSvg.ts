import type { Species } from "@faunaday/shared/types/api";

export const SPECIES_SVG: Record<Species, string> = {
  dog: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">
  <path d="M32 12c11 0 17 7 17 18 0 6 1 9-1 14-2.5 6-8.5 9-16 9s-13.5-3-16-9c-2-5-1-8-1-14 0-11 6-18 17-18z" fill="#E3B079"/>
  <path d="M32 13c2 0 2.6 6 3.2 13 .5 6 8.8 9 8.8 17 0 7-5.5 10-12 10s-12-3-12-10c0-8 8.3-11 8.8-17 .6-7 1.2-13 3.2-13z" fill="#FFF6EA"/>
  <path d="M23 13.5C14 11 7 20 6.5 31c-.3 7 3.5 10 7 8.5C18 37.5 17 24 23 13.5z" fill="#96603A"/>
  <path d="M41 13.5C50 11 57 20 57.5 31c.3 7-3.5 10-7 8.5C46 37.5 47 24 41 13.5z" fill="#96603A"/>
  <circle cx="24.5" cy="29.5" r="2.5" fill="#2A2530"/>
  <circle cx="39.5" cy="29.5" r="2.5" fill="#2A2530"/>
  <circle cx="25.3" cy="28.6" r=".8" fill="#FFFFFF"/>
  <circle cx="40.3" cy="28.6" r=".8" fill="#FFFFFF"/>
  <path d="M29 45.5l3-1.5 3 1.5v2.5a3 3 0 0 1-6 0z" fill="#E88791"/>
  <path d="M32 35.5c2.8 0 4.5 1 4.5 2.6S34 42 32 42s-4.5-2.3-4.5-3.9 1.7-2.6 4.5-2.6z" fill="#2A2530"/>
  <path d="M32 41v2c-1 3-5 3.3-6.5 1M32 43c1 3 5 3.3 6.5 1" fill="none" stroke="#2A2530" stroke-width="1.3" stroke-linecap="round"/>
</svg>`,
  cat: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">
  <path d="M11.5 31C9.5 23 10 15 12.5 10.5 18 11 23.5 15 27 19.5zM52.5 31c2-8 1.5-16-1-20.5C46 11 40.5 15 37 19.5z" fill="#8593A8"/>
  <path d="M14.5 25c-.8-3.5-.6-7 .3-10 3 .8 5.5 2.8 7.5 5.2zM49.5 25c.8-3.5.6-7-.3-10-3 .8-5.5 2.8-7.5 5.2z" fill="#F2B8BE"/>
  <path d="M32 17c13 0 22.5 8.5 22.5 20S45 53 32 53 9.5 48.5 9.5 37 19 17 32 17z" fill="#9EABBE"/>
  <path d="M32 35c5 0 10.5 6 10.5 11S37 53 32 53s-10.5-2-10.5-7S27 35 32 35z" fill="#F7F9FC"/>
  <path d="M32 19v6M26.5 20l1 4M37.5 20l-1 4" stroke="#6F7E95" stroke-width="2" stroke-linecap="round"/>
  <ellipse cx="22.5" cy="34" rx="2.6" ry="3.1" fill="#2A2530"/>
  <ellipse cx="41.5" cy="34" rx="2.6" ry="3.1" fill="#2A2530"/>
  <circle cx="23.3" cy="32.8" r=".9" fill="#FFFFFF"/>
  <circle cx="42.3" cy="32.8" r=".9" fill="#FFFFFF"/>
  <path d="M29.5 39.5h5L32 42.3z" fill="#E88791" stroke="#E88791" stroke-linejoin="round"/>
  <path d="M32 43c-.8 2.5-3.6 2.8-5 1.2M32 43c.8 2.5 3.6 2.8 5 1.2" fill="none" stroke="#2A2530" stroke-width="1.2" stroke-linecap="round"/>
  <path d="M18 40.5L6.5 39M18 43.5L7.5 46M46 40.5L57.5 39M46 43.5L56.5 46" stroke="#6F7E95" stroke-linecap="round"/>
</svg>`,
  rabbit: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">
  <path d="M22 31C16 22 15.5 7 21.5 5.5S30 19 30 29zM42 31c6-9 6.5-24 .5-25.5S34 19 34 29z" fill="#D3BCA6"/>
  <path d="M24 27c-3.5-6-4-16-1.7-16.7S27 20 27 26.5zM40 27c3.5-6 4-16 1.7-16.7S37 20 37 26.5z" fill="#F2B8BE"/>
  <path d="M32 25c10 0 18 9 18 19 0 9-8 13-18 13s-18-4-18-13c0-10 8-19 18-19z" fill="#E0CDB9"/>
  <ellipse cx="32" cy="49" rx="9.5" ry="7.5" fill="#FFF8F0"/>
  <circle cx="24" cy="40" r="2.4" fill="#2A2530"/>
  <circle cx="40" cy="40" r="2.4" fill="#2A2530"/>
  <circle cx="24.8" cy="39.1" r=".8" fill="#FFFFFF"/>
  <circle cx="40.8" cy="39.1" r=".8" fill="#FFFFFF"/>
  <path d="M29.8 44.5h4.4L32 47z" fill="#E88791" stroke="#E88791" stroke-linejoin="round"/>
  <path d="M32 47.8c-.7 2.4-3 2.7-4.4 1.4M32 47.8c.7 2.4 3 2.7 4.4 1.4" fill="none" stroke="#2A2530" stroke-width="1.2" stroke-linecap="round"/>
</svg>`,
  bird: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">
  <path d="M30 18c-5-2-7-6-6-9 3 .5 5 2.5 6.5 5 0-4 1.5-7 4.5-8.5 1.5 3 1.5 6 .5 9 2-1.8 4-2.5 6.5-2-1 3.5-4 5.5-8 6z" fill="#EDB63C"/>
  <path d="M32 15c11.5 0 19 9.5 19 22 0 12-8 19-19 19s-19-7-19-19c0-12.5 7.5-22 19-22z" fill="#5FBF8F"/>
  <path d="M32 15c10.5 0 17.6 8 18.8 18.7C48 42 41 46 32 46s-16-4-18.8-12.3C14.4 23 21.5 15 32 15z" fill="#F8D667"/>
  <circle cx="20" cy="36.5" r="3.2" fill="#F29A62"/>
  <circle cx="44" cy="36.5" r="3.2" fill="#F29A62"/>
  <circle cx="24" cy="29.5" r="2.4" fill="#2A2530"/>
  <circle cx="40" cy="29.5" r="2.4" fill="#2A2530"/>
  <circle cx="24.8" cy="28.6" r=".8" fill="#FFFFFF"/>
  <circle cx="40.8" cy="28.6" r=".8" fill="#FFFFFF"/>
  <path d="M32 31c3 0 4.6 1.8 4.6 4 0 3-2.8 6.5-4.6 8-1.8-1.5-4.6-5-4.6-8 0-2.2 1.6-4 4.6-4z" fill="#D9773B"/>
</svg>`,
  horse: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">
  <path d="M20.5 20c-3-4-3.5-10-2-14 4 1.5 7.5 5.5 8.5 9.5zM43.5 20c3-4 3.5-10 2-14-4 1.5-7.5 5.5-8.5 9.5z" fill="#96603A"/>
  <path d="M32 12c9 0 14 6 14 14.5 0 7-3.5 12-4 21.5H22c-.5-9.5-4-14.5-4-21.5C18 18 23 12 32 12z" fill="#B5784A"/>
  <path d="M32 19c2.5 3 3 6 2.4 10-.5 4 .6 10 1.6 15h-8c1-5 2.1-11 1.6-15-.6-4-.1-7 2.4-10z" fill="#FFF6EA"/>
  <ellipse cx="32" cy="49.5" rx="11" ry="8.5" fill="#E9C9AE"/>
  <path d="M32 8c5 0 8.5 3.5 8 9-2-.2-3.5-1-4.5-2-1.5 4.5-6 7-11.5 6.5 1.2-1.5 1.5-3 1.2-5C24.5 12 27 8 32 8z" fill="#4A3328"/>
  <circle cx="24" cy="29" r="2.3" fill="#2A2530"/>
  <circle cx="40" cy="29" r="2.3" fill="#2A2530"/>
  <circle cx="24.7" cy="28.2" r=".7" fill="#FFFFFF"/>
  <circle cx="40.7" cy="28.2" r=".7" fill="#FFFFFF"/>
  <ellipse cx="27.5" cy="48" rx="1.4" ry="2" fill="#7A4E33"/>
  <ellipse cx="36.5" cy="48" rx="1.4" ry="2" fill="#7A4E33"/>
  <path d="M28.5 53.3c2 1.2 5 1.2 7 0" fill="none" stroke="#7A4E33" stroke-width="1.2" stroke-linecap="round"/>
</svg>`,
  other: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">
  <path d="M32 30c5 0 7.5 4.5 10.5 8 2.5 3 5 5 4.5 9-.5 4.5-4.5 6-8.5 5-2.5-.6-4.2-1.3-6.5-1.3s-4 .7-6.5 1.3c-4 1-8-.5-8.5-5-.5-4 2-6 4.5-9 3-3.5 5.5-8 10.5-8z" fill="#4FA8B6"/>
  <ellipse cx="25" cy="19" rx="5.2" ry="7" transform="rotate(-10 25 19)" fill="#4FA8B6"/>
  <ellipse cx="39" cy="19" rx="5.2" ry="7" transform="rotate(10 39 19)" fill="#4FA8B6"/>
  <ellipse cx="14" cy="30.5" rx="4.6" ry="6.2" transform="rotate(-28 14 30.5)" fill="#4FA8B6"/>
  <ellipse cx="50" cy="30.5" rx="4.6" ry="6.2" transform="rotate(28 50 30.5)" fill="#4FA8B6"/>
</svg>`,
};
