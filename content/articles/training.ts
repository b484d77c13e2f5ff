import type {ArticleSource} from './articleSource';

export const trainingArticles: ArticleSource[] = [
  {
    id: 'progressive_overload',
    topic: 'training',
    title: 'How to keep getting stronger',
    summary: 'When to add a rep, when to add weight, and what to do when progress stalls.',
    body: `Your body adapts to what you ask of it, and then it stops. A workout that left you shaking in January is comfortable by March, and repeating it will mostly maintain what you have. To keep improving, the work has to get a little harder as you get fitter. That is all progressive overload means.

## Four ways to make it harder

Weight is the obvious one, but it is not the only one. Change one thing at a time, so you know what worked.

- Add a rep. Going from 8 to 9 with the same weight is real progress.
- Add weight. Use the smallest step you have, often 2.5 kg or 5 lb on a barbell.
- Add a set. This raises your total work a lot, so use it sparingly.
- Use a harder version. A deeper squat, a pause at the bottom or a push-up with raised feet all count.

## A simple method

Pick a rep range, such as 8 to 12, and a weight you can lift 8 times with about two reps to spare. Each session, try to add a rep to one or more of your sets. When you reach 12 on every set, add a little weight and go back to 8. This is called double progression. It suits dumbbells and machines especially well, because their jumps in weight are large. Moving from a 10 kg dumbbell to a 12 kg one is a 20 percent increase, and the extra reps prepare you for it.

A rep only counts as progress if it looks like the ones before it. If your squat gets shallower as the bar gets heavier, you have changed the exercise. Keep the depth, the pace and the rest between sets about the same from week to week.

## What pace to expect

Beginners can often add something every week, partly because the nervous system is learning the movement. After several months that slows down, and after a few years one extra rep in a month can be a good result. Upper-body lifts usually move in smaller steps than squats and deadlifts. Slower progress is the normal price of being stronger, and it does not mean your plan is broken.

Single sessions are noisy. A short night, a missed meal or a stressful day can each cost you a rep or two. Judge your progress across a month, using your log and not your memory.

## When you stall

If a lift has not moved for three or four sessions, check the basics first. Are you sleeping enough, eating enough and resting at least two minutes between heavy sets? If you are, take about 10 percent off the weight and build back up over a few weeks. The lighter sessions let tiredness fade and give you time to sharpen your technique. If you stall at the same point again, try a different rep range or a close cousin of the exercise for a while.

Resist the urge to replace the whole plan. Every new exercise improves quickly at first, which feels like progress but is largely practice. Keep your main lifts for at least six to eight weeks.

## Try this week

Choose one exercise and look up what you did last time. Beat it by a single rep, with the same form, and write it down. Then do the same next week.`,
    narration: `How to keep getting stronger. Your body adapts to what you ask of it, and then it stops. To keep improving, the work has to get a little harder over time. You can add a rep, add weight, add a set, or move to a harder version of the exercise. Change one thing at a time. Here is a simple method. Pick a range, such as eight to twelve reps. Start with a weight you can lift eight times with two reps to spare. Add reps from session to session. When you reach twelve on every set, add a little weight and go back to eight. Keep your form the same, because a shallower rep is a different exercise. Beginners can often add something every week. Later, progress slows down, and that is normal. Judge it across a month, not a single day. If a lift has not moved for three or four sessions, check your sleep, your food, and your rest between sets. Then take about ten percent off the weight and build back up. This week, choose one exercise, and beat your last session by a single rep.`,
  },
  {
    id: 'sets_reps_effort',
    topic: 'training',
    title: 'Sets, reps and how hard to push',
    summary: 'How much lifting is enough, and how close to your limit each set should be.',
    body: `Lifting advice is full of exact numbers, but the ranges that work are wide. Three things matter most: how hard your sets are, how many you do in a week, and whether the weight suits your goal.

## Effort comes first

A useful way to rate a set is to ask how many more reps you could have done with good form. Those are your reps in reserve. For most of your working sets, finish with one to three left. The last rep should move noticeably slower than the first, even though you are trying to move it just as fast.

You do not need to reach failure, the point where another rep is impossible. Stopping just short gives most of the benefit with less fatigue. New lifters often have more reps left than they think, so test your guess now and then on a safe exercise, such as a curl or a machine press. Never test it on a barbell squat or bench press without safety bars or a spotter.

## Choose reps for your goal

- For maximum strength, do much of your main lifting in sets of 3 to 6. Lifting heavy is a skill, and it needs practice.
- For muscle, anything from about 6 to 30 reps works if the set ends near your limit. Sets of 8 to 15 are a practical middle.
- For muscular endurance, use lighter sets of 15 or more.

These goals overlap. A beginner doing sets of 10 will gain strength, muscle and endurance together, and a moderate weight makes the movement easier to learn. It also means that light dumbbells or your own bodyweight can build muscle, as long as you keep going until the set is hard.

## Count sets by the week

Count the hard sets each muscle gets in a week, leaving out warm-ups. Four to six is enough for a beginner to make clear progress. Around ten is a good target for building muscle. Some experienced lifters gain more from up to twenty, but each extra set adds less than the one before and still has to be recovered from.

Spread those sets over at least two days. Five good sets on Monday and five on Thursday are easier to do well than ten in a row. Remember that big lifts train several muscles at once. Presses work your triceps and rows work your biceps, so arms need fewer sets of their own.

## Rest long enough

Rest two to three minutes between sets of squats, presses, rows and deadlifts, and longer if the weight is very heavy. One to two minutes is usually enough for smaller exercises. Cutting rest short makes a workout feel harder, but it costs you reps. If you are short of time, alternate two exercises that use different muscles, such as a row and a push-up.

## Putting it together

Pick a squat, a hip hinge, a push and a pull. Do two or three sets of 8 to 12 reps of each, two or three days a week, and stop each set with about two reps left. That takes around 40 minutes. Add more only when you are recovering well and your numbers have stopped rising.`,
    narration: `Sets, reps, and how hard to push. Effort comes first. At the end of a set, ask yourself how many more reps you could have done with good form. For most sets, the answer should be one to three. You do not need to reach failure. Next, choose reps for your goal. For maximum strength, practise heavier sets of three to six. For muscle, almost anything from six to thirty works, as long as the set ends near your limit. Eight to fifteen is a practical middle. Then count your hard sets by the week. Four to six for each muscle is enough for a beginner. Around ten is a good target for building muscle. Spread them over at least two days. Rest two to three minutes between sets of big lifts, and one to two minutes for smaller ones. To put it together, pick a squat, a hip hinge, a push, and a pull. Do two or three sets of each, two or three days a week. Add more only when you are recovering well and your numbers have stopped rising.`,
  },
  {
    id: 'cardio_basics',
    topic: 'training',
    title: 'Cardio that fits around lifting',
    summary: 'Build your engine with mostly easy work, without slowing your strength.',
    body: `Lifting and cardio do different jobs. Lifting builds muscle and bone. Cardio trains your heart, lungs and blood vessels to deliver oxygen, which helps your long-term health and lets you catch your breath sooner between sets. Most people do best with some of each.

## How much you need

The usual public health advice for adults is at least 150 minutes of moderate activity a week, or 75 minutes of vigorous activity, plus strength work on two days. A mix is fine, with one vigorous minute counting as two moderate ones. If that sounds far away, start where you are. The largest gains in health come from moving from nothing to something, and short bouts add up.

## Use the talk test

You do not need a heart rate monitor. Formulas based on age can be off by ten beats a minute or more, while your breathing adjusts to you automatically.

- Easy: you can chat or even sing. Think of a relaxed walk.
- Moderate: you can speak in full sentences but not sing. Think of a brisk walk or a steady bike ride.
- Vigorous: you can manage only a few words at a time. Think of a hard run or a steep hill.

Keep most of your cardio at a pace where you can speak in sentences. It may feel too gentle to be useful, but you can do plenty of it and be fresh the next day. A common mistake is to make every session fairly hard, which leaves you too tired to train often.

## Add intervals later

After a month or so of regular steady work, you can add one interval session a week. Warm up for ten minutes. Go hard for one minute, go easy for two, and repeat that six times before cooling down. Choose a pace that you can still hold on the last round. One or two such sessions a week is plenty alongside lifting. A bike or rowing machine is kinder to your joints than sprinting if you are new to it.

Build up gradually, especially with running. Your heart and lungs improve faster than your tendons and bones adapt, so you can feel ready for more before your shins are. Add a few minutes at a time, and avoid making one run much longer than any you have done in the past month.

## Will it cost you muscle?

In ordinary amounts, no. Two or three cardio sessions a week have little effect on strength or muscle gain for most people, provided they eat enough. Trouble starts when a lot of hard endurance work leaves the legs tired all the time. If you do both in one visit, start with the one you care about more. Try to keep hard intervals away from the day before a heavy leg session.

## A sample week

Lift on Monday and Thursday. Do 40 minutes of steady cardio on Tuesday and Saturday, and take a brisk 15-minute walk on five days. That comes to 155 minutes.

If you have heart disease, diabetes or kidney disease, talk to a doctor before starting vigorous exercise. Stop and get urgent help if you have chest pain, feel faint or become unusually short of breath.`,
    narration: `Cardio that fits around lifting. The usual advice for adults is at least one hundred and fifty minutes of moderate activity a week, plus strength work on two days. If that sounds far away, start where you are. Short sessions add up. To find your pace, use the talk test. If you can speak in full sentences, but not sing, you are working at a moderate level. Keep most of your cardio there. After a month or so, you can add one interval session a week. Warm up, go hard for one minute, go easy for two, and repeat six times. Build up slowly, especially with running, because your lungs improve faster than your tendons and bones. Will cardio cost you muscle? In ordinary amounts, no. If you do both in one visit, start with the one you care about more. And keep hard intervals away from the day before heavy leg work. If you have a heart condition, talk to a doctor first. Stop and get urgent help if you have chest pain, or feel faint.`,
  },
];
