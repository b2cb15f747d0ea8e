title: Twenty Minutes on the Curb
note: An invented essay. Its people and places are made up, though the repair is a real one for a tire with an inner tube.
paragraphs:
  - text: >-
      {1|The first time my bicycle had a flat, I pushed it three miles to my shift at the cannery and lost an
      hour’s pay.} At lunch a forklift driver named Odalys turned it upside down and showed me what I am about
      to show you. {2|In about twenty minutes, with a patch that costs less than a bus fare, you can make a
      punctured tube hold air again.} {3|You will find the hole, seal it, and put the tire back together.} You
      will not even have to take off the wheel.
    broken: Turn your bicycle upside down and push a lever under the edge of the tire.
    repaired: >-
      In about twenty minutes, you can make a flat tire hold air again. To begin, turn your bicycle upside
      down and push a lever under the edge of the tire.
    reason: >-
      A beginner who is handed a step cannot tell what it leads to, how long the job takes or whether it is
      the job they need. One sentence of promise answers all three.
  - text: >-
      {1|Lay out a pump with a gauge, two tire levers, a pen, a rag and a patch kit. The kit should hold
      patches, sandpaper and glue.} {2|The levers are flat plastic sticks for lifting the tire over the rim,
      the metal hoop of the wheel. The tube is the soft ring inside the tire, and the valve is the stem where
      air goes in.} Find a spot away from traffic, and {3|turn the bicycle upside down, so that it stands on
      its seat and handlebars.}
    broken: >-
      To fix a flat, lay out a pump and a patch kit. Begin by prying off the tire with your two levers.
    repaired: >-
      To fix a flat, lay out a pump, a patch kit and two tire levers. Begin by prying off the tire with your
      two levers.
    reason: >-
      The very first step calls for a tool that was not on the list. The reader finds this out on the curb,
      miles from the drawer where the levers are.
  - text: >-
      {1|Your first goal is to find the hole and whatever made it.} {2|Unscrew the valve’s cap, and its nut if
      it has one. If the valve is the thin kind, loosen its tip too. Press the pin in its center to let out
      any air. On the side away from the chain, slide one lever under the edge of the tire and pry that edge
      over the rim. Put the second lever in beside it and run it all the way around. Push the valve through
      the rim and pull out the tube, which will stay looped through the frame. Pump the tube until it is
      plump, then pass it slowly in front of your lips, which can feel a leak too small to hear. Draw a circle
      around the spot, wider than a patch.} Now comes the step that Odalys did so quickly I missed it. {3|The
      thorn or glass may still be in the tire, ready to puncture your mended tube or your finger. Wipe the rag
      around the inside until it snags, and pull out what you find.} If nothing snags, the thorn has probably
      dropped out. Let the air out of the tube again. {4|You should now have a flat tube with a circle on it,
      and a clean tire.}
    broken: >-
      Feel for the leak and circle it. You should have pumped in some air before this, after pulling the tube
      out of the tire.
    repaired: Pull the tube out of the tire and pump in some air. Then feel for the leak and circle it.
    reason: >-
      A reader who acts on each sentence as it comes is feeling for air from an empty tube that is still
      inside the tire. The repair has the same steps in the order of the work.
  - text: >-
      {1|Your second goal is to seal the hole, and this is where beginners go wrong.} {2|Before you open the
      glue, know that a patch laid on wet glue will slide off, and you will have wasted it.} This is hard to
      believe, because most glue you have used worked the other way. I ruined two patches while Odalys ate her
      sandwich and watched. Spit and skin oil weaken the bond too, so never blow on the glue or test it with a
      finger. {3|Sand the rubber inside your circle until it loses its shine. Squeeze out a pea-sized drop of
      glue and spread it thinly, a little wider than the patch. Then wait about five minutes, and tilt the
      tube toward the light. Wet glue is glossy, and glue that is ready looks dull all over, like a dry spot
      on a sidewalk. When you see that, hold a patch by its edge and peel off the foil. With the peeled side
      down, center it on the hole. Press with both thumbs for a full minute, working from the middle outward.
      Leave the clear film on top where it is.} {4|Now bend the tube gently. If an edge lifts, pull the patch
      off, go back to the sandpaper and start again with a new one. You are ready to go on when you have a
      sealed tube, with a patch that bends as if it had grown there.}
    broken: >-
      Spread the glue and press on the patch. Let the glue dry before the patch touches it, or the patch will
      slide off.
    repaired: >-
      Spread the glue. Let the glue dry before the patch touches it, or the patch will slide off. Then press
      on the patch.
    reason: >-
      People follow directions one sentence at a time, so the late warning reaches them with their thumbs
      already on the patch. Moved ahead of that step, it arrives while it can still help.
  - text: >-
      {1|With the patch holding, your last goal is to put the tire back together.} Leave the levers on the
      ground, because they can pinch a new hole. {2|Give the tube just enough air to make it round. Push the
      valve back through its hole in the rim and tuck the rest of the tube inside the tire. Roll the loose
      edge of the tire over the rim with your palms. Go once around the wheel to see that no tube peeks out.
      Pump to a pressure within the limits printed on the tire.} Finally, {3|screw the valve’s tip, nut and
      cap back down and turn the bicycle over.} {4|It should now be standing on two hard tires, ready to
      ride.}
    broken: Once the patch is holding, just put everything back together.
    repaired: >-
      Once the patch is holding, tuck the tube inside the tire, roll the tire’s edge over the rim with your
      palms, and pump it up.
    reason: >-
      A whole stage has been squeezed into the word “everything,” and the beginner is left with a tube hanging
      out of the wheel. The repair unfolds it into steps.
  - text: >-
      {1|Press the tire with your thumb, pack up your tools, and press it again. If it is just as hard, ride;
      if it is still hard tomorrow, the patch is good. A tire that softens probably has a second hole or a
      loose patch, and you know how to find either.} My back tube has four patches now. {2|I used to ride only
      as far from home as I was willing to walk back. Last Sunday I rode out to the reservoir, twenty-five
      miles, with the kit in my pocket.}
    broken: Pump up the mended tire and pack your tools. That is how you patch a tube.
    repaired: >-
      Pump up the mended tire and pack your tools. Then press the tire with your thumb. If it is as hard as
      when you stopped pumping, the patch is holding.
    reason: >-
      The introduction promised a tube that holds air. Without a test, readers learn whether they have one a
      mile down the road.
