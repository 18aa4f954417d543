# Model-written. The candidate rates how likely each response is, from 1 to 5.
# Each trait has three forward and three reversed items. Stored answers refer to the ids, so never reuse one.
traits:
  teamwork:
    headline: You lift the team
    strength: You share the load and make room for other people's ideas.
    nextStep: Next, practise offering help before you are asked.
    advice:
      low: Once a week, ask a teammate what is slowing them down and take one piece of it.
      middle: In your next group task, ask the quietest person for their view before you decide.
      high: In interviews, describe a time you unblocked someone, and say clearly which part was yours.
  communication:
    headline: You keep people informed
    strength: You speak up early and check that you were understood.
    nextStep: Next, practise sharing updates early.
    advice:
      low: End each work day with three lines to your team about what is done, what is next and where you are stuck.
      middle: After someone gives you a task, repeat it in your own words, with the deadline.
      high: Use it in interviews by explaining your project in two minutes to someone outside your field.
  adaptability:
    headline: You adjust quickly
    strength: You treat a change of plan as something to learn from.
    nextStep: Next, practise trying the new way before you judge it.
    advice:
      low: When a plan changes, write down what you can still use before you think about what was lost.
      middle: Each month, do one small task with a tool or method you have never used.
      high: Have a story ready about something you learned in a week, and how you went about it.
  ownership:
    headline: You follow through
    strength: You take charge of problems and see them to the end.
    nextStep: Next, practise checking that your work had the result it should.
    advice:
      low: Keep one list of everything you promised, and warn people as soon as a date looks doubtful.
      middle: A day after you hand over work, ask whether it did what was needed.
      high: Tell interviewers about a mistake you fixed, and remember to ask for help before you are overloaded.
  problemSolving:
    headline: You get to the cause
    strength: You break problems down and test your guesses.
    nextStep: Next, practise finding the cause before the fix.
    advice:
      low: Before you try a fix, write one sentence on what you expected and one on what happened.
      middle: Compare two ways to solve a problem, and change one thing at a time when you test them.
      high: Think aloud in interviews, because your method is as convincing as your answer.
items:
  - {
      id: quiet-teammate,
      trait: teamwork,
      reversed: false,
      situation: 'Your group presents tomorrow. One member is behind and has stopped replying in the chat.',
      response: 'I give up my evening to call them and work through their part together.',
    }
  - {
      id: unclear-brief,
      trait: communication,
      reversed: true,
      situation: 'Your manager explains a task in a hurry and leaves. You followed about half of it.',
      response: "I start on my best guess, so that I don't take more of their time.",
    }
  - {
      id: recurring-mismatch,
      trait: problemSolving,
      reversed: true,
      situation: "A weekly report's total is slightly off again. Correcting it by hand takes five minutes.",
      response: 'I correct it by hand each week and move on to my other work.',
    }
  - {
      id: wrong-figure-sent,
      trait: ownership,
      reversed: false,
      situation: 'You find a wrong figure in a file you sent a client last week. Nobody has noticed.',
      response: 'I tell my manager today and send a corrected file.',
    }
  - {
      id: unexpected-team,
      trait: adaptability,
      reversed: false,
      situation: 'After training, you are placed in a team whose work is nothing like what you studied.',
      response: 'I give it a full effort for six months before I think about moving.',
    }
  - {
      id: faster-alone,
      trait: teamwork,
      reversed: true,
      situation: 'You are paired with another trainee who works much more slowly than you do.',
      response: 'I do most of it myself, so that we finish early.',
    }
  - {
      id: unknown-error,
      trait: problemSolving,
      reversed: false,
      situation: 'Something that worked yesterday fails today, with a message you have never seen.',
      response: 'I list what changed since yesterday and undo one thing at a time.',
    }
  - {
      id: slipping-deadline,
      trait: communication,
      reversed: false,
      situation: "It is Tuesday, and you think there is an even chance you will miss Friday's deadline.",
      response: 'I tell my lead now, although I may still make it.',
    }
  - {
      id: new-tool,
      trait: adaptability,
      reversed: true,
      situation: 'Your team moves to a new tool just as you have become fast with the old one.',
      response: 'I keep using the old one for as long as it is allowed.',
    }
  - {
      id: waiting-on-data,
      trait: ownership,
      reversed: true,
      situation: 'Your task needs data from another team. You emailed them three days ago and heard nothing.',
      response: "I wait. The email shows that the delay isn't mine.",
    }
  - {
      id: idea-rejected,
      trait: teamwork,
      reversed: true,
      situation: "The team picks another person's plan over yours. You still think yours is better.",
      response: "I do my assigned part, and leave it to them to find the plan's gaps.",
    }
  - {
      id: dropped-project,
      trait: adaptability,
      reversed: false,
      situation: 'The project you spent three weeks on is cancelled, and a new one starts on Monday.',
      response: 'I note what I can reuse and start reading about the new one that day.',
    }
  - {
      id: unowned-complaint,
      trait: ownership,
      reversed: false,
      situation: "A customer's complaint reaches you by mistake. It belongs to another department.",
      response: 'I pass it on, and check two days later that they got an answer.',
    }
  - {
      id: first-search-result,
      trait: problemSolving,
      reversed: true,
      situation: "You find a fix online that makes your problem go away. You don't know why it works.",
      response: 'I use it and mark the task done, since it works.',
    }
  - {
      id: senior-wrong-date,
      trait: communication,
      reversed: true,
      situation: 'In a planning meeting, a senior colleague relies on a date that you believe is wrong.',
      response: "I keep it to myself. They probably know something I don't.",
    }
  - {
      id: shared-praise,
      trait: teamwork,
      reversed: false,
      situation: 'A director praises your work in a meeting. The key idea came from a colleague who is absent.',
      response: 'I say right then whose idea it was.',
    }
  - {
      id: outside-checklist,
      trait: ownership,
      reversed: true,
      situation: 'While finishing your task, you spot a small fault in a part that nobody asked you to check.',
      response: 'I leave it. The people who own that part will find it.',
    }
  - {
      id: vague-goal,
      trait: problemSolving,
      reversed: false,
      situation: 'You are asked to find out why orders fell last month. Your lead suspects the new prices.',
      response: 'I split the numbers by city and product before I accept that reason.',
    }
  - {
      id: heavy-feedback,
      trait: adaptability,
      reversed: true,
      situation: "A reviewer asks you to redo your work in the team's style. Your way gives the same result.",
      response: 'I change the least I can, and keep my own style next time.',
    }
  - {
      id: confused-customer,
      trait: communication,
      reversed: false,
      situation: 'A customer says "okay" to your explanation, but sounds unsure. Other calls are waiting.',
      response: 'I explain it again with an example, and ask what they will do first.',
    }
  - {
      id: repeated-questions,
      trait: teamwork,
      reversed: true,
      situation: 'A newer colleague asks you the same kind of question for the third time this week.',
      response: 'I reply more slowly, so that they learn to manage without me.',
    }
  - {
      id: huge-task,
      trait: problemSolving,
      reversed: false,
      situation: 'You have two days to clean 5,000 customer records, and you are keen to get going.',
      response: 'I first spend an hour trying two methods on 50 records.',
    }
  - {
      id: silent-week,
      trait: communication,
      reversed: true,
      situation: 'You work from home on a two-week task. It is going fine, and nobody has asked about it.',
      response: 'I say nothing until I have the finished result to show.',
    }
  - {
      id: forgotten-promise,
      trait: ownership,
      reversed: false,
      situation: 'You promised a colleague some notes by today. You are busy, and they seem to have forgotten.',
      response: 'I send them today anyway, or ask for a new date.',
    }
  - {
      id: sudden-stand-in,
      trait: adaptability,
      reversed: false,
      situation: 'A colleague falls ill. Someone must take their client call in an hour, on a topic new to you.',
      response: 'I offer to take it, and learn what I can in that hour.',
    }
  - {
      id: unheard-member,
      trait: teamwork,
      reversed: false,
      situation: 'A meeting is about to agree on your idea. One teammate tried to speak twice and was cut off.',
      response: 'I ask to hear them first, even if it reopens the decision.',
    }
  - {
      id: stuck-approach,
      trait: problemSolving,
      reversed: true,
      situation: 'You have tried the same approach for three hours, and it still gives the wrong result.',
      response: 'I keep making small changes. One of them is bound to work.',
    }
  - {
      id: shifting-priorities,
      trait: adaptability,
      reversed: true,
      situation: 'Halfway through a task you enjoy, your lead says that something else has become more urgent.',
      response: 'I finish what I started first, and then switch.',
    }
  - {
      id: long-chat-dispute,
      trait: communication,
      reversed: false,
      situation: 'A chat with a colleague is getting tense, and you seem to be misreading each other.',
      response: 'I call them, and afterwards write down what we agreed.',
    }
  - {
      id: reviewer-will-check,
      trait: ownership,
      reversed: true,
      situation: 'It is 6 pm and your work is done but unchecked. A senior will review it tomorrow anyway.',
      response: 'I send it as it is, and fix whatever they find.',
    }
