package demo

import "anbu/server/internal/model"

// missionTexts holds each week's mission, with a child's answer and the teacher's feedback on it.
var missionTexts = [model.HomeSchoolWeekCount]struct{ title, body, answer, feedback string }{
	{
		title:    "Back Home",
		body:     "Welcome home! Write five sentences about your first day back in Korea.\n\nWho met you at the airport? What did you eat first? Use the past tense.",
		answer:   "My dad and my sister came to the airport. I was very happy. We ate kimchi stew for dinner. I showed my camp photos. Then I slept in my own bed.",
		feedback: "What a warm welcome! Your past tense is correct. Next time, try joining two sentences with \"because\".",
	},
	{
		title:    "My Weekend",
		body:     "Tell me about your weekend in order. Use first, then, after that and finally.",
		answer:   "First, I played soccer with my friends. Then we eat tteokbokki. After that, I did my homework. Finally, I watched a movie with my family.",
		feedback: "The order is very clear. One small fix: \"we eat\" should be \"we ate\".",
	},
	{
		title:    "Cooking with Family",
		body:     "Cook something with your family and write the recipe in four or five steps. Add a photo if you can.",
		answer:   "I made gimbap with my mom. It is rice rolled in seaweed. First, put rice on the seaweed. Next, add egg, ham and carrot. Roll it tightly and cut it. Mine was a little ugly but delicious!",
		feedback: "I could cook this from your recipe! \"Roll it tightly\" is a great use of an adverb.",
	},
	{
		title:    "A Letter to My Teacher",
		body:     "Write a short letter to a teacher from camp. Start with \"Dear\", share one memory and ask one question.",
		answer:   "Dear Teacher Maria,\nHow are you? I remember when we saw the sea turtle. At first I was scared to speak English, but now it is fun. Do you have new students?\nSee you again!",
		feedback: "Thank you for this lovely letter. It has a greeting, a memory and a question. Yes, I have twelve new students!",
	},
	{
		title:    "My Favorite Place",
		body:     "My favorite place is the reef in this picture. What is yours?\n\nWrite six sentences. Tell me what you can see, hear and smell there, and use \"there is\" and \"there are\".",
		answer:   "My favorite place is the Han River park. There is a long bike road. There are many people with dogs. I can hear the subway on the bridge. It smells like ramyeon. I feel free there.",
		feedback: "I can almost smell the ramyeon! We usually say \"bike path\" instead of \"bike road\".",
	},
	{
		title:    "My Best Friend",
		body:     "Describe your best friend with five adjectives. How did you meet?",
		answer:   "My best friend is Junho. He is tall, funny and kind. He is also fast and brave. We met in first grade because he borrow my eraser.",
		feedback: "Five strong adjectives. Remember the past tense: \"he borrowed\".",
	},
	{
		title:    "A Book I Like",
		body:     "Choose an English book. Who is the main character, and what is the problem in the story?",
		answer:   "I read Frog and Toad. Toad lost his button and he was angry. Frog helped him all day. The button was at home! I like Frog because he is patient.",
		feedback: "A clear summary with your own opinion at the end. Well done.",
	},
	{
		title:    "Weather Report",
		body:     "Be a weather reporter. Write tomorrow's forecast with \"will\" and give one piece of advice.",
		answer:   "Good morning, Seoul! Tomorrow it will be cloudy in the morning. It will rain after lunch. You should take an umbrella to school.",
		feedback: "You sound like a real reporter. \"You should\" is just right for advice.",
	},
	{
		title:    "Animal Facts",
		body:     "Compare two animals. Use bigger, faster and more ... than.",
		answer:   "A whale shark is bigger than a dolphin, but a dolphin is more fast. I think dolphins are more intelligent than sharks.",
		feedback: "Good comparisons! Short words take -er, so write \"faster\".",
	},
	{
		title:    "At the Restaurant",
		body:     "Write a dialogue between a waiter and a customer. Order politely.",
		answer:   "Waiter: May I take your order?\nMe: I would like chicken adobo, please.\nWaiter: Anything to drink?\nMe: Can I have a mango shake?",
		feedback: "Very polite. You remembered \"I would like\" from our class.",
	},
	{
		title:    "How to Get to My School",
		body:     "Give directions from your home to your school.",
		answer:   "Go straight for two blocks. Turn left at the bakery. Cross the street. My school is between the library and the park.",
		feedback: "I would not get lost. Nice use of \"between\".",
	},
	{
		title:    "A Korean Holiday",
		body:     "Explain a Korean holiday to a friend from the Philippines.",
		answer:   "Chuseok is Korean Thanksgiving. We visit our grandparents and make songpyeon, which is a rice cake. At night we make a wish to the full moon.",
		feedback: "You used \"which\" to explain a new word. That is advanced!",
	},
	{
		title:    "My Dream Job",
		body:     "What do you want to be? Give two reasons.",
		answer:   "I want to be a pilot for two reasons. First, I love airplanes. Second, I want to visit many countries and speak English there.",
		feedback: "A well-organized paragraph, Captain.",
	},
	{
		title:    "Interview a Grown-up",
		body:     "Ask someone in your family three questions about their childhood and report the answers.",
		answer:   "I interviewed my grandfather. He said he walked one hour to school. He liked fishing in summer. He said his dream was to be a teacher.",
		feedback: "What an interesting interview. You reported every answer correctly.",
	},
	{
		title:    "If I Had a Superpower",
		body:     "Finish the sentence \"If I could...\" and tell me what you would do.",
		answer:   "If I could fly, I would go to Cebu every weekend. I would also carry my mom to work, so she would not be stuck in traffic.",
		feedback: "Kind and creative, and every \"would\" is in the right place.",
	},
	{
		title:    "Should Kids Have Phones?",
		body:     "Give your opinion, two reasons and one example.",
		answer:   "I think kids should have phones, but with rules. Phones keep us safe and help us learn. For example, I use a dictionary app when I read.",
		feedback: "A balanced opinion with a real example. This is your best writing so far.",
	},
	{
		title: "Look How Far I Came",
		body:  "Read your answer from week 1 again. What can you do now that you could not do then?",
	},
}
