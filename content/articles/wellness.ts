import type {ArticleSource} from './articleSource';

export const wellnessArticles: ArticleSource[] = [
  {
    id: 'training_habit',
    topic: 'wellness',
    title: 'Make training a habit that lasts',
    summary: 'Plan for your busiest week, start small, and know what to do after a miss.',
    body: `Motivation is good at getting you started and unreliable after that. People who train for years do not feel like it every day. They have arranged things so that going takes very little deciding. You can set that up on purpose.

## Plan for a busy week

It is tempting to design a plan for your best week: five sessions, early alarms, every meal prepared. Design it for a busy one. Two sessions that happen will do more than five that you abandon in a month, and two full-body workouts a week are enough to get much stronger. When you have kept that up for a month or so, add a third if you want to.

Choose something you at least partly enjoy. If you hate running, ride a bike. How a workout feels has a lot to do with whether you come back, so finish your early sessions with something left.

## Decide when and where

A vague plan to exercise more has to be renegotiated every day. A specific one does not. Tie the workout to something that already happens: after I drop the kids at school on Tuesday and Friday, I go to the gym. With repetition, the cue starts to do the reminding for you.

Then remove the small obstacles.

- Pack your bag or lay out your clothes the night before.
- Pick a gym on a route you already travel, or clear a corner at home.
- Know your exercises before you arrive.
- Arrange to meet someone, or save a favourite podcast for training only.

## Have a minimum version

Decide now what you will do on a day when everything goes wrong. It might be one set each of squats, push-ups and rows, or a ten-minute walk. The minimum keeps your routine alive, and a surprisingly small amount of training maintains the strength you already have. Often you will carry on once you have started. When you do not, it still counts.

## Track what you do

Changes in the mirror take months and are only partly in your hands. Sessions completed are yours to control, and you can see them today. Tick them off, and look back once a week. A streak can be a pleasant nudge, but it is there to serve you. A short walk or a few stretches is a fine way to mark a rest day, and illness is a good reason to let a streak go.

You may have heard that a habit takes 21 days. In practice it varies a great deal, and a few months is common for exercise. If it still takes effort in week six, nothing is wrong with you.

## Expect to miss

Everyone misses workouts, and a single miss makes no measurable difference. The risk lies in deciding that the week is ruined. Aim not to miss twice in a row, and do not double the next session to pay for it. After a break of a few weeks, come back with lighter weights and fewer sets, and build up over two or three weeks.

If you keep missing the same slot, treat that as information. Move it, shorten it or change what is in it. Before you close this page, choose the day, time and place of your next session.`,
    narration: `Make training a habit that lasts. Motivation gets you started, but routine keeps you going. First, plan for a busy week, not your best one. Two sessions that happen will do more than five that you abandon. Second, decide when and where. Tie your workout to something that already happens, like leaving work, and pack your bag the night before. Third, have a minimum version for days when everything goes wrong. One set of three exercises, or a ten minute walk, still counts. Fourth, track what you do. Changes in the mirror take months, but you can see a completed session today. A habit often takes a few months to settle, so if it still takes effort in week six, nothing is wrong with you. Finally, expect to miss. One missed workout makes no real difference. Just aim not to miss twice in a row. If you keep missing the same slot, move it, or make it shorter. Now, choose the day, the time, and the place of your next session.`,
  },
  {
    id: 'stress_and_exercise',
    topic: 'wellness',
    title: 'Training when life is stressful',
    summary: 'Use exercise to lift your mood without making it one more source of pressure.',
    body: `Exercise is one of the more dependable ways to feel better. A single session often eases tension for a few hours, and regular activity can reduce symptoms of anxiety and depression. But training is also a demand on your body. In a hard stretch of life, the skill is to take enough to help without adding to the pile.

## Why the weights feel heavier

Stress tends to shorten your sleep, change your appetite and use up your attention. You may recover more slowly, and a familiar workout may feel harder than usual. That is not lost fitness or weak character. It is a normal response, and it passes when the pressure does.

So change the goal for a while. During exams, a house move or a difficult month at work, aim to maintain. One or two short sessions a week, with your usual weights and fewer sets, will hold most of your strength for a couple of months.

## Let the warm-up decide

How you feel on the sofa is a poor guide to how you will feel once you are moving. Warm up for ten minutes, and then choose.

- If you feel better, do the workout as planned.
- If you feel flat but all right, drop a set from each exercise and stop well short of your limit.
- If you feel worse, take an easy walk or go home and rest.

All three are good decisions. If you have a fever, body aches or a chesty cough, skip training altogether until you are well.

## What kind of exercise helps

Walking, running, lifting, dancing and yoga can all improve mood, so pick the one you are most likely to do. It does not have to be long or hard. Ten minutes of brisk walking can make a noticeable difference. Going outdoors adds daylight, and going with someone adds company, both of which tend to disappear when you are busy.

Some people find that a pounding heart feels too much like anxiety. If that is you, start at a gentle pace and build up slowly, so the sensations become familiar.

## Two minutes to wind down

Slow breathing is a simple way to settle after a workout or before bed. Sit or lie comfortably. Breathe in through your nose for a count of four, and out gently for a count of six. Let your shoulders drop, and continue for two to five minutes. Keep the breaths easy and not especially deep. If you feel light-headed, go back to breathing normally. When your mind wanders, return to the count.

## When exercise becomes the pressure

Training should make the rest of your life better. Take notice if you feel intense guilt after a rest day, train through injury or illness, exercise to earn your food, or regularly cancel on people to fit in a workout. Those patterns are worth discussing with a doctor or therapist.

Exercise also does not replace treatment. If low mood or worry lasts more than two weeks, or gets in the way of work, sleep or relationships, talk to a health professional. If you have thoughts of harming yourself, contact your local emergency number or a crisis line now.`,
    narration: `Training when life is stressful. Exercise is one of the more dependable ways to feel better, but it is also a demand on your body. Under stress, you may recover more slowly, and familiar weights may feel heavier. That is normal. So change the goal for a while, and aim to maintain. One or two short sessions a week will hold most of your strength. On a difficult day, let the warm up decide. Move for ten minutes. If you feel better, carry on. If you feel flat, do fewer sets. If you feel worse, take a walk, or rest. All three are good decisions. To wind down, try slow breathing. Breathe in for a count of four, and out gently for a count of six, for a few minutes. Remember that exercise does not replace treatment. If low mood or worry lasts more than two weeks, talk to a health professional. And if you have thoughts of harming yourself, contact your local emergency number, or a crisis line, now.`,
  },
  {
    id: 'mobility_basics',
    topic: 'wellness',
    title: 'Warm-ups, stretching and moving well',
    summary: 'What to do before you lift, how to get more flexible, and how to undo a desk day.',
    body: `Warming up and stretching are often treated as one thing, but they have different jobs. A warm-up prepares you for the next hour. Stretching, done regularly, changes how far you can move over the next few months. You need the first before hard training. How much you need of the second depends on what you want to do.

## A warm-up in ten minutes

Warm muscles contract faster and move more freely. Start with three to five minutes of easy cardio, until you feel warm and are breathing a little harder. Then take the joints you are about to use through their range with moving drills, such as leg swings, arm circles and bodyweight squats. About ten of each is plenty.

Finish with lighter sets of your first lift. If you plan to squat 60 kg, you might do eight reps with the empty bar, five with 35 kg and three with 50 kg. These sets rehearse the movement and tell you how your body is doing today. They should not tire you. Later exercises for the same muscles need one light set at most.

Holding a stretch for a minute or more just before lifting can briefly reduce your strength. Short holds of up to about 30 seconds, followed by a normal warm-up, make little difference.

## How to get more flexible

Pick the two or three areas that actually limit you. Ease into each stretch until you feel a firm pull but no pain, and hold it for about 30 seconds while breathing normally. Repeat two to four times, on at least three days a week. Most people notice a change within three to six weeks.

- If your heels lift when you squat, try a calf stretch with the knee bent.
- If you cannot hinge far without rounding your back, try a hamstring stretch.
- If the fronts of your hips feel tight, try a half-kneeling hip flexor stretch.
- If reaching overhead is hard, try a chest stretch and child's pose.

Lifting counts too. Strength training through a full range of motion can improve flexibility about as much as stretching does, and it makes you strong in the new range. Deep split squats and Romanian deadlifts are good examples.

## What stretching will not do

Stretching does little to prevent next-day soreness, and on its own it is not strong protection against injury. Building up your training gradually matters more. Foam rolling can loosen you up for a short while, but it does not break up knots or scar tissue.

Bodies also differ. The shape of your hips affects which squat stance feels right, and no stretch changes bone. A pinch in a joint, tingling or numbness is a sign to back off. If you are already very flexible, you will probably gain more from strength work than from stretching further.

## The rest of the day

There is no single perfect posture. Stiffness at a desk comes mostly from staying in one position for a long time. Get up for a couple of minutes every half hour or so, take calls on your feet, and walk after lunch. If a joint stays stiff, swollen or painful for weeks, have it checked by a doctor or physiotherapist.`,
    narration: `Warm ups, stretching, and moving well. A warm up prepares you for the next hour. Stretching changes how far you can move over the next few months. To warm up, start with three to five minutes of easy cardio. Add a few moving drills, like leg swings and arm circles. Then do two or three lighter sets of your first lift. They should not tire you. To get more flexible, pick the two or three areas that actually limit you. Hold each stretch for about thirty seconds, with a firm pull, but no pain. Repeat it a few times, on at least three days a week. Most people notice a change within three to six weeks. Lifting through a full range of motion improves flexibility too. Stretching does little to prevent soreness, and a pinch or tingling is a sign to back off. As for the rest of the day, there is no perfect posture. Just change position often, and get up for a couple of minutes every half hour.`,
  },
];
