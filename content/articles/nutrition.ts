import type {ArticleSource} from './articleSource';

export const nutritionArticles: ArticleSource[] = [
  {
    id: 'protein_basics',
    topic: 'nutrition',
    title: 'How much protein do you need?',
    summary: 'A daily target, what it looks like on a plate, and whether powder is worth it.',
    body: `Training tells your muscles to grow, and protein supplies the material. Getting enough makes a modest but real difference to your results. Getting far more than enough adds little, so it helps to know roughly where the line is.

## Find your number

The standard recommendation for adults is about 0.8 grams per kilogram of body weight a day. That covers basic needs. If you lift and want to build muscle, aim for about 1.6 grams per kilogram, or 0.7 grams per pound. For someone who weighs 70 kg, or 154 lb, that is around 110 grams a day.

Going up to about 2.2 grams per kilogram may help if you are already lean and are dieting. If you carry a lot of body fat, work from your goal weight, or the number will be higher than you need. Treat the target as an average. Missing it on one day does not undo a workout.

## What that looks like

These amounts are approximate, and brands vary.

- A cooked chicken breast of 120 g has about 35 g.
- A cooked salmon fillet of 120 g has about 27 g.
- A 200 g pot of strained Greek yoghurt has about 20 g.
- A 150 g portion of firm tofu has about 20 g.
- A cup of cooked lentils has about 18 g.
- Two large eggs have about 12 g.
- A glass of dairy or soy milk has about 8 g.

Bread, pasta, oats and nuts add a few grams each, and over a day that can come to 20 or 30. If you would sooner not count, put one or two palm-sized portions of a protein food in every meal.

## Timing matters less than the total

Three or four meals with 20 to 40 grams each is a practical pattern. Breakfast is where many people fall short, so it is often the easiest meal to improve. You do not have to rush a shake the moment you finish training. Muscle stays responsive to protein for a day or more, and a normal meal within a few hours is fine. Larger servings are not wasted either. They simply take longer to digest.

## If you eat only plants

You can build muscle just as well on a plant-based diet if your total is high enough. Lean on soy foods, seitan, beans, lentils and peas, and eat a variety across the day. There is no need to combine particular foods in the same meal. Anyone who avoids all animal foods also needs vitamin B12 from fortified foods or a supplement.

## Do you need powder?

No. Protein powder is a convenient food, with about 20 to 25 grams in a scoop, and it does nothing that a meal cannot. If you use one, choose a product that has been tested by an independent lab, because supplements are loosely regulated in many countries.

These intakes have not been shown to harm healthy kidneys. If you have kidney or liver disease, or are pregnant, ask your doctor or a dietitian for your own target.

## Try this week

Add up one ordinary day. If you are short, add one protein food to your weakest meal and leave everything else alone.`,
    narration: `How much protein do you need? Training tells your muscles to grow, and protein supplies the material. If you lift, aim for about one point six grams per kilogram of body weight each day. For someone who weighs seventy kilograms, that is around one hundred and ten grams. A chicken breast has about thirty five grams. A pot of Greek yogurt, or a portion of firm tofu, has about twenty. Two eggs have about twelve. If you would rather not count, put one or two palm sized portions of a protein food in every meal. The daily total matters more than the timing. You do not have to rush a shake after training. A normal meal within a few hours is fine. Plant based diets work too, if the total is high enough. And protein powder is convenient, but you do not need it. If you have kidney or liver disease, ask your doctor for your own target. This week, add up one ordinary day. If you are short, add one protein food to your weakest meal.`,
  },
  {
    id: 'fuel_and_fluids',
    topic: 'nutrition',
    title: 'What to eat and drink around a workout',
    summary: 'Simple timing for meals, water and caffeine, from early starts to long sessions.',
    body: `For a workout of an hour or less, ordinary meals and water cover nearly everything. The aim is to arrive neither hungry nor stuffed, and to eat a proper meal afterwards. The details start to matter when sessions get long, hot or close together.

## Before you train

Hard exercise runs largely on carbohydrate, which your body stores in the muscles and liver. The closer you are to training, the smaller and simpler your food should be.

- Two to four hours before, eat a normal meal, such as rice with chicken or tofu, or oats with yoghurt and fruit.
- Thirty to sixty minutes before, have a small snack if you are hungry, such as a banana or toast with jam.
- In the last hour, avoid large amounts of fat or fibre. They digest slowly and can upset your stomach, especially when you run.

Training before breakfast is fine if you feel good doing it. It does not lead to more fat loss over time than the same workout after a meal. If early sessions leave you flat or light-headed, eat something small first.

## While you train

For most gym sessions, water is all you need. Keep a bottle nearby and drink when you are thirsty. Pale yellow urine during the day is a rough sign that you are drinking enough.

For continuous exercise that lasts longer than 60 to 90 minutes, take in about 30 to 60 grams of carbohydrate an hour. A banana has about 25 grams, and half a litre of a typical sports drink has about 30. If you sweat heavily or train in the heat, include some salt, from a drink or from food.

More water is not always better. Drinking far beyond your thirst in a long event can dilute the sodium in your blood, which is dangerous. You should not weigh more at the finish than at the start. In hot weather, stop and cool down if you feel dizzy or sick. Confusion or collapse is an emergency.

## Afterwards

Within a couple of hours, eat a meal with some carbohydrate and 20 to 40 grams of protein. Eggs on toast, a bean burrito with cheese, or fish and potatoes all do the job. Speed only matters much if you will train hard again within about eight hours. In that case, eat soon after you finish.

To see how much you sweat, weigh yourself before and after a long session. Each kilogram lost is about a litre of fluid. Replace a little more than that over the next few hours, along with a meal.

## What about caffeine?

Caffeine can make exercise feel easier and slightly improve performance. One or two cups of coffee about an hour beforehand is enough for many people. Healthy adults are generally advised to stay under 400 mg a day from all sources, and under 200 mg in pregnancy. Teenagers should avoid energy drinks and pre-workout products. Skip it for evening sessions, since lost sleep costs more than the boost gives.

If you have diabetes or take medicine that affects blood sugar or fluid balance, plan your food and drink with your clinician. Everyone else can experiment. Just do it on an ordinary day, and never try something new on race day.`,
    narration: `What to eat and drink around a workout. For a session of an hour or less, ordinary meals and water cover nearly everything. Eat a normal meal two to four hours before. If you are hungry closer to the start, have something small, like a banana. Training before breakfast is fine if you feel good, but it does not lead to more fat loss over time. During the workout, drink when you are thirsty. If you keep going for more than about ninety minutes, add thirty to sixty grams of carbohydrate an hour, and some salt if you sweat heavily. Do not force down extra water. Afterwards, eat a meal with carbohydrate and protein within a couple of hours. Caffeine can help a little. One or two cups of coffee, an hour before, is enough for many people. Skip it in the evening, because lost sleep costs more than the boost gives. If you have diabetes, plan your food with your clinician. Otherwise, experiment on an ordinary day, and never try something new on race day.`,
  },
  {
    id: 'fat_loss',
    topic: 'nutrition',
    title: 'Losing fat while keeping muscle',
    summary: 'A steady pace, filling food, and how to read the scale without panic.',
    body: `You lose fat when you take in less energy than you use, over weeks and months. Every diet that works does so by that route, whatever it tells you to cut out. The best approach is the one you can live with, set up so that what you lose is mostly fat and not muscle.

## Choose a steady pace

Aim to lose about 0.5 to 1 percent of your body weight a week, and stay near the low end if you are already fairly lean. At 80 kg, that is 0.4 to 0.8 kg, or roughly 1 to 2 lb. For many people, eating 300 to 500 fewer calories a day is a sensible start. Faster loss tends to cost more muscle, drain your workouts and leave you very hungry.

## Make it easier to eat less

Counting calories works for some people, but it is optional. A few changes often do the same job.

- Put a protein food in every meal. It is filling and helps protect muscle.
- Fill half your plate with vegetables or fruit.
- Swap sugary drinks and alcohol for water, tea or other drinks without calories.
- Measure oil, nut butter and dressings for a week. Small amounts carry a lot of energy.
- Keep foods you love in planned portions. Strict bans rarely last.

Sleep helps as well. People who are short of it tend to be hungrier and to eat more.

## Keep lifting

Strength training gives your body a reason to keep its muscle. Carry on with the same exercises and about the same weights, at least twice a week. There is no need to switch to light weights and high reps. If you feel run down, drop a set before you drop the load. Holding your strength while your weight falls is a success, and beginners often get stronger anyway.

Walking is a good way to use more energy without needing much recovery. Be wary of the calorie figures on watches and gym machines, which can be far off. And no exercise burns fat from one chosen spot. Crunches strengthen your abs, but your body decides where fat comes off first.

## Read the trend

Body weight can swing by a kilogram or two from day to day. Salt, carbohydrate, a hard workout and the menstrual cycle all change how much water you hold. If you weigh yourself, do it in the morning under the same conditions and compare weekly averages. Your waist measurement and the fit of your clothes are useful too.

If the average has not moved for three or four weeks, make one small change, such as a smaller snack or an extra 20 minutes of walking. A lighter body uses less energy, so slowing down is expected. It is also fine to spend a few weeks simply holding your weight. That is the skill you will need afterwards.

## When dieting is not the right goal

Do not start a weight-loss diet without medical advice if you are under 18, pregnant or breastfeeding, underweight, taking medicine for diabetes, or have had an eating disorder. Missed periods, dizziness, constant coldness or food taking over your thoughts are all reasons to stop and talk to a doctor.`,
    narration: `Losing fat while keeping muscle. You lose fat when you take in less energy than you use, over weeks and months. Choose a steady pace, about half a percent to one percent of your body weight a week. Going faster tends to cost more muscle. To make it easier, put protein in every meal, fill half your plate with vegetables or fruit, and cut back on drinks with calories. Keep the foods you love, in planned portions. Keep lifting, at least twice a week, with about the same weights. That gives your body a reason to hold on to its muscle. Your weight will swing from day to day, mostly because of water. So compare weekly averages. If nothing has moved for three or four weeks, make one small change. Dieting is not right for everyone. Get medical advice first if you are under eighteen, pregnant, underweight, taking medicine for diabetes, or have had an eating disorder. And if food starts to take over your thoughts, stop, and talk to a doctor.`,
  },
];
