import type {ArticleSource} from './articleSource';

export const recoveryArticles: ArticleSource[] = [
  {
    id: 'rest_days',
    topic: 'recovery',
    title: 'Why rest days make you stronger',
    summary: 'How long to leave between hard sessions, and when to take a lighter week.',
    body: `Training is the signal. The change itself happens afterwards, while you eat, sleep and go about your day. At the end of a hard session you are weaker than when you walked in. Over the next day or two your muscles refill their fuel stores and build new protein, and you come back slightly more capable than before.

## How much is enough

Leave about two days before you work the same muscles hard again. After a very demanding session, or an exercise that is new to you, three may be better. This is why full-body plans often run on Monday, Wednesday and Friday, and why people who lift on consecutive days split the work between upper and lower body.

Most people do well with one to three days a week free of hard training. The right number depends on the rest of your life. A physical job, a new baby, a stressful month or a diet all draw on the same reserves as your workouts.

## What to do on a rest day

Resting does not have to mean sitting still. A walk, an easy bike ride or ten minutes of mobility work can ease stiffness and keep your routine going. The test is simple: you should finish feeling better than you started. If it needs a warm-up and a pep talk, it is a workout.

Eat normally, and keep your protein the same as on training days, because the rebuilding is still under way. Massage, foam rolling and a warm bath can feel good, and that is reason enough to use them. None of them makes up for too little sleep or food.

## Signs you need more

One bad workout means very little. Look for several of these together, lasting a week or more.

- Your usual weights feel heavy, or your reps fall for two or three sessions running.
- You are still sore when the same muscles are due again.
- You feel tired but sleep badly.
- You are irritable, or dread sessions that you normally enjoy.
- Your resting heart rate stays above its usual level.

A recovery score from a watch or an app is an estimate. Treat it as one more clue, alongside how you feel and how your warm-up moves.

## Take a lighter week

When tiredness has built up, a lighter week, often called a deload, usually clears it. Keep your normal days and exercises, do about half the sets, and take 10 to 20 percent off the weight. Every set should feel easy. Some lifters plan one every four to eight weeks, while others wait for the signs above. Beginners training two or three days a week rarely need to schedule them, since holidays and busy weeks do the job.

You will not lose your progress. Strength holds up well through two or three weeks without training, and what you lose in a longer break comes back faster than it was first built. Muscles can look a little flatter after a few days off, but that is mostly stored fuel and water.

If two easy weeks do not help, see a doctor. Lasting fatigue can have causes that rest will not fix, such as low iron, a thyroid problem or depression.`,
    narration: `Why rest days make you stronger. Training is the signal. The change itself happens afterwards, while you eat and sleep. Leave about two days before you work the same muscles hard again. Most people do well with one to three days a week free of hard training. Resting does not have to mean sitting still. A walk, or some light mobility work, is ideal. You should finish feeling better than you started. Eat normally, because the rebuilding is still under way. How do you know when you need more rest? Look for several signs together. Your usual weights feel heavy. You stay sore. You sleep badly, or you dread sessions that you normally enjoy. When that happens, take a lighter week. Keep the same exercises, do half the sets, and take ten to twenty percent off the weight. You will not lose your progress. Strength holds up well, even through two or three weeks off. And if two easy weeks do not help, see a doctor, because lasting tiredness can have other causes.`,
  },
  {
    id: 'sleep_and_training',
    topic: 'recovery',
    title: 'Sleep better, train better',
    summary: 'The few habits that improve sleep most, and how to train after a bad night.',
    body: `No recovery tool does as much as a full night of sleep. When you are short of it, the same workout feels harder, your coordination slips and you tend to be hungrier. One poor night does little harm. Weeks of them make it harder to build muscle, lose fat and keep showing up.

## How much you need

Most adults need seven to nine hours, and teenagers need eight to ten. That is time asleep, so allow an extra half hour or so in bed. If you sleep much longer on free days, or need caffeine just to feel normal, you are probably getting too little during the week.

## Start with the morning

Your body clock is set mainly by light and routine. Get up at about the same time every day, within an hour or so at weekends, and get outside soon afterwards. Even a cloudy sky is far brighter than a typical room. A steady wake time makes you sleepy at a steady hour, which works better than trying to force an early night.

To get more sleep, move your bedtime earlier by 15 minutes every few days. Small shifts are easier for your body clock to follow than one large one.

## Protect the evening

- Stop caffeine at least eight hours before bed. On average, about half of a dose is still in your body five hours later. Pre-workout drinks can hold as much as two or three coffees.
- Go easy on alcohol. It can help you drop off, but it breaks up the second half of the night.
- Keep the bedroom cool, dark and quiet. An eye mask and earplugs are cheap fixes.
- Spend the last half hour on something calm, in dim light, with work and your phone out of reach.

Evening exercise is fine for most people, and regular training tends to improve sleep. If a very hard session leaves you wide awake, finish it a couple of hours before bed.

When you cannot sleep, do not lie there fighting it. After what feels like 20 minutes, get up, do something quiet and return when you are drowsy. This keeps your bed linked with sleeping.

## Training after a bad night

You can usually still train. Take a longer warm-up and see how it feels. If the weights move normally, carry on. If not, drop a set or lighten the load, and save record attempts and tricky new lifts for another day. After several bad nights in a row, an extra hour in bed is likely to do more for you than an early workout. A nap of about 20 minutes in the early afternoon can restore alertness without spoiling the next night.

## Keep trackers in perspective

Watches are reasonably good at estimating how long you slept, and much less reliable about sleep stages. Look at your weekly average, and do not let a low score talk you out of a day on which you feel fine.

See a doctor if you snore loudly, wake up gasping, nod off during the day, or have had trouble sleeping for more than a few weeks. Sleep apnoea and insomnia are both common, and both can be treated.`,
    narration: `Sleep better, train better. No recovery tool does as much as a full night of sleep. Most adults need seven to nine hours. To get there, start with the morning. Get up at about the same time every day, and get outside soon afterwards. Daylight and routine set your body clock. Then protect the evening. Stop caffeine at least eight hours before bed. Go easy on alcohol, which breaks up the second half of the night. Keep your bedroom cool, dark, and quiet, and spend the last half hour on something calm. After one bad night, you can usually still train. Take a longer warm up, and see how it feels. If the weights feel heavy, drop a set, and save record attempts for another day. If you use a sleep tracker, look at the weekly average, and do not worry about a single score. Finally, see a doctor if you snore loudly, wake up gasping, or have had trouble sleeping for more than a few weeks. These problems are common, and they can be treated.`,
  },
  {
    id: 'soreness_or_injury',
    topic: 'recovery',
    title: 'Sore or injured? How to tell',
    summary: 'What normal soreness feels like, when to train through it, and when to get help.',
    body: `Two days after your first session of lunges, the stairs can feel like a punishment. That is usually ordinary soreness, and it passes on its own. Knowing how it differs from an injury helps you keep training when it is safe and stop when it is not.

## What normal soreness feels like

Delayed muscle soreness starts several hours after exercise, peaks one to three days later and fades within about a week. It is a dull, tender ache spread across the muscles you worked, usually on both sides of the body. It tends to ease once you move around.

It comes from work you are not used to, especially the lowering part of a lift and downhill running. It is not caused by lactic acid, which clears within an hour or so. Your muscles adapt quickly, so the same workout will hurt much less the second time. That also makes soreness a poor measure of a good session. You can make excellent progress while rarely feeling it.

## What helps

Time does most of the work. Gentle movement, warmth and massage can make you more comfortable for a while. Stretching before or after a workout does little to prevent soreness. The best prevention is to ease in: when an exercise is new, or you are back from a break, do one or two easy sets and build up over two or three weeks.

With mild soreness, go ahead and train. If it still changes how you move after a warm-up, work other muscles or wait another day.

## Signs of an injury

- The pain began suddenly, during one particular rep or step.
- It is sharp, or you can point to it with one finger.
- It is in a joint or on a bone, or only on one side.
- There is swelling or bruising, or the joint locks or gives way.
- It gets worse as you continue, or from one session to the next.

If you notice any of these, stop that exercise for the day. Do not take painkillers in order to push through, since they hide the information you need.

For a minor strain, a few days of avoiding what hurts, followed by a gradual return, generally works better than weeks of complete rest. Try a lighter weight, a shorter range or a different exercise. Mild discomfort that settles by the next morning is usually acceptable. Pain that builds is a sign to do less. Keep training the parts of your body that feel fine.

## When to get help

Book a doctor or physiotherapist if pain has not improved in one to two weeks, keeps returning, wakes you at night, or comes with tingling or numbness. Get seen the same day if you heard a pop, have rapid swelling or cannot put weight on a limb.

Some signs need emergency care: chest pain, fainting, a sudden severe headache, or back pain with leg weakness, numbness around the groin or a change in bladder or bowel control. The same goes for severe muscle pain and swelling with dark, cola-coloured urine, which can signal a breakdown of muscle that harms the kidneys.

An article cannot examine you. If you are unsure, ask someone who can.`,
    narration: `Sore, or injured? Here is how to tell. Normal soreness starts several hours after exercise, peaks one to three days later, and fades within about a week. It is a dull ache across the muscles you worked, and it eases when you move. With mild soreness, go ahead and train. If it changes how you move, work other muscles, or wait a day. An injury is different. The pain often starts suddenly. It may be sharp, in a joint, or only on one side. There may be swelling, and it gets worse as you continue. If that happens, stop the exercise. Avoid what hurts for a few days, then return gradually. See a doctor or physiotherapist if it has not improved in one to two weeks. Get seen the same day if you heard a pop, or cannot put weight on a limb. And get emergency care for chest pain, fainting, a sudden severe headache, back pain with weak legs, or severe muscle pain with very dark urine. If you are unsure, ask someone who can examine you.`,
  },
];
