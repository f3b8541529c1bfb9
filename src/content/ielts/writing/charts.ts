import type { ChartTask } from '@/domain/ielts/writing/writingTask';

/** The places and figures are invented. A pie chart's series is one pie, and adds up to 100. */
export const CHART_TASKS: ChartTask[] = [
  {
    id: 'chart-commuting',
    title: 'Travel to work',
    subject:
      'the percentage of workers in one city who travelled to work by car, bus and bicycle between 1995 and 2020',
    chart: {
      kind: 'line',
      title: 'Main way of travelling to work',
      unit: '% of workers',
      categories: ['1995', '2000', '2005', '2010', '2015', '2020'],
      series: [
        { name: 'Car', values: [55, 60, 58, 50, 42, 35] },
        { name: 'Bus', values: [30, 25, 22, 24, 25, 27] },
        { name: 'Bicycle', values: [5, 5, 8, 15, 22, 32] },
      ],
    },
  },
  {
    id: 'chart-exercise',
    title: 'Exercise by age',
    subject:
      'the percentage of men and women in five age groups who exercised at least twice a week in one country in 2022',
    chart: {
      kind: 'bar',
      title: 'Adults who exercise twice a week, by age',
      unit: '% of age group',
      categories: ['18–29', '30–39', '40–49', '50–64', '65+'],
      series: [
        { name: 'Men', values: [68, 47, 38, 35, 41] },
        { name: 'Women', values: [54, 42, 45, 49, 33] },
      ],
    },
  },
  {
    id: 'chart-household-spending',
    title: 'Household spending',
    subject: 'how the average household in one country spent its income in 1980 and 2020',
    chart: {
      kind: 'pie',
      title: 'Average household spending',
      unit: '% of income',
      categories: ['Housing', 'Food', 'Transport', 'Leisure', 'Clothing'],
      series: [
        { name: '1980', values: [22, 38, 14, 10, 16] },
        { name: '2020', values: [36, 18, 19, 20, 7] },
      ],
    },
  },
  {
    id: 'chart-museums',
    title: 'Museum visitors',
    subject: 'the number of visitors to five museums in one city in 2012, 2017 and 2022',
    chart: {
      kind: 'table',
      title: 'Visitors to city museums',
      unit: 'thousands of visitors',
      categories: ['Science', 'History', 'Modern art', 'Transport', 'Maritime'],
      series: [
        { name: '2012', values: [420, 510, 150, 230, 190] },
        { name: '2017', values: [560, 480, 290, 235, 120] },
        { name: '2022', values: [710, 445, 470, 228, 165] },
      ],
    },
  },
  {
    id: 'chart-electricity',
    title: 'Sources of electricity',
    subject:
      'the amount of electricity produced from four sources in one country from 2000 to 2020, with projections to 2040',
    chart: {
      kind: 'line',
      title: 'Electricity production by source',
      unit: 'terawatt-hours',
      categories: ['2000', '2010', '2020', '2030', '2040'],
      series: [
        { name: 'Coal', values: [90, 80, 50, 25, 10] },
        { name: 'Gas', values: [40, 60, 70, 60, 45] },
        { name: 'Wind', values: [10, 20, 40, 75, 95] },
        { name: 'Solar', values: [0, 5, 20, 40, 70] },
      ],
    },
  },
  {
    id: 'chart-recycling',
    title: 'Recycling rates',
    subject:
      'the percentage of four materials that was recycled in one region in 2005, 2015 and 2025',
    chart: {
      kind: 'bar',
      title: 'Waste recycled, by material',
      unit: '% recycled',
      categories: ['Paper', 'Glass', 'Metal', 'Plastic'],
      series: [
        { name: '2005', values: [52, 40, 28, 8] },
        { name: '2015', values: [70, 58, 45, 17] },
        { name: '2025', values: [66, 76, 63, 31] },
      ],
    },
  },
  {
    id: 'chart-water-use',
    title: 'Water use in two regions',
    subject: 'how water was used in the northern and southern regions of one country in 2021',
    chart: {
      kind: 'pie',
      title: 'Water use by sector',
      unit: '% of water used',
      categories: ['Farming', 'Industry', 'Homes', 'Services'],
      series: [
        { name: 'North', values: [17, 46, 25, 12] },
        { name: 'South', values: [64, 11, 18, 7] },
      ],
    },
  },
  {
    id: 'chart-student-time',
    title: 'How students use their week',
    subject:
      'the average number of hours a week that students in three faculties of one university spent on five activities',
    chart: {
      kind: 'table',
      title: 'Weekly activities, by faculty',
      unit: 'hours a week',
      categories: ['Classes', 'Private study', 'Paid work', 'Sport', 'Social life'],
      series: [
        { name: 'Arts', values: [10, 22, 12, 3, 15] },
        { name: 'Law', values: [14, 27, 7, 4, 11] },
        { name: 'Science', values: [24, 15, 5, 6, 10] },
      ],
    },
  },
  {
    id: 'chart-hotel-rooms',
    title: 'Hotels through the year',
    subject:
      'the percentage of hotel rooms that were occupied in three parts of one country in six months of 2023',
    chart: {
      kind: 'line',
      title: 'Hotel rooms occupied',
      unit: '% of rooms',
      categories: ['Jan', 'Mar', 'May', 'Jul', 'Sep', 'Nov'],
      series: [
        { name: 'Coast', values: [20, 30, 55, 95, 65, 25] },
        { name: 'Mountains', values: [90, 75, 30, 50, 35, 45] },
        { name: 'Capital', values: [60, 65, 75, 70, 80, 70] },
      ],
    },
  },
  {
    id: 'chart-news-sources',
    title: 'Where people get their news',
    subject:
      'the percentage of people in three age groups who used four sources of news every day in one country in 2024',
    chart: {
      kind: 'bar',
      title: 'Daily sources of news, by age',
      unit: '% of age group',
      categories: ['Online', 'TV', 'Radio', 'Print'],
      series: [
        { name: '16–34', values: [88, 27, 15, 6] },
        { name: '35–54', values: [71, 56, 38, 17] },
        { name: '55+', values: [34, 82, 47, 43] },
      ],
    },
  },
  {
    id: 'chart-graduates',
    title: 'After graduation',
    subject:
      'what the graduates of one university were doing six months after finishing their courses in 2004 and 2024',
    chart: {
      kind: 'pie',
      title: 'Graduates after six months',
      unit: '% of graduates',
      categories: [
        'Full-time work',
        'Part-time work',
        'Further study',
        'Self-employed',
        'Unemployed',
      ],
      series: [
        { name: '2004', values: [58, 9, 17, 6, 10] },
        { name: '2024', values: [41, 14, 25, 13, 7] },
      ],
    },
  },
  {
    id: 'chart-exports',
    title: 'Food exports',
    subject: "the value of five of one country's food exports in 2000, 2010 and 2020",
    chart: {
      kind: 'table',
      title: 'Value of food exports',
      unit: 'millions of dollars',
      categories: ['Coffee', 'Fruit', 'Fish', 'Sugar', 'Rice'],
      series: [
        { name: '2000', values: [340, 95, 180, 410, 60] },
        { name: '2010', values: [385, 240, 310, 290, 65] },
        { name: '2020', values: [450, 520, 205, 140, 62] },
      ],
    },
  },
];
